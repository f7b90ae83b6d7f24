import { createLayer, SCALE, type Graph, type Layer } from './graph';
import {
  hasSequenceCosts,
  isShiftChange,
  NO_SHIFT,
  type EmployeeModel,
  type Problem,
  type ShiftType,
} from './problem';
import { advanceRun, advanceRunOverDays, INITIAL_RUN, type RunState } from './run-state';
import type { Steps } from './search-context';

type State = {
  id: number;
  run: RunState;
  /** Always `NO_SHIFT` for an employee without sequence costs. */
  lastShiftType: ShiftType;
  /** Charged if the next day is worked. It is nonzero only after exactly one day off. */
  singleDayOffCost: number;
  /** Indexed by shift type: the number of days for which it stays forbidden. */
  remainingGaps: number[];
  /** Memoised by shift type. `null` is a forbidden transition. */
  transitions: (State | null | undefined)[];
};

type Transition = (state: State, shiftType: ShiftType, day: number) => State | null;

type Automaton = { initialStates: State[]; getNextState: Transition };

/** A lazily built finite automaton that accepts the schedules satisfying the succession and run limits. */
function createAutomaton(
  { successionGaps }: Problem,
  employee: EmployeeModel,
  shiftTypes: ShiftType[],
): Automaton {
  const { hasFixedWork, daysBefore, daysAfter, runLimits, singleDayOffCosts, previousShiftTypes } = employee;
  const tracksShiftType = hasSequenceCosts(employee);
  const fixedWorkIndex = successionGaps.length;
  const statesByKey = new Map<string, State>();

  function internState(
    run: RunState,
    secondLastShiftType: ShiftType,
    lastShiftType: ShiftType,
    remainingGaps: number[],
  ): State {
    const singleDayOffCost = run.lastStatus === 'off' ? singleDayOffCosts[secondLastShiftType]! : 0;
    const key = `${Object.values(run).join()} ${lastShiftType} ${singleDayOffCost} ${remainingGaps.join('')}`;
    const id = statesByKey.size;
    if (!statesByKey.has(key))
      statesByKey.set(key, { id, run, lastShiftType, singleDayOffCost, remainingGaps, transitions: [] });
    return statesByKey.get(key)!;
  }

  const computeNextState: Transition = (state, shiftType, day) => {
    if (state.remainingGaps[shiftType]) return null;
    const status = hasFixedWork[day] ? 'fixed' : shiftType === NO_SHIFT ? 'off' : 'assigned';
    const run = advanceRun(state.run, status, runLimits);
    if (!run) return null;
    const gaps = state.remainingGaps.slice();
    for (const later of shiftTypes)
      gaps[later] = Math.max(successionGaps[shiftType]![later]!, gaps[later]! - 1);
    return internState(run, state.lastShiftType, tracksShiftType ? shiftType : NO_SHIFT, gaps);
  };

  const getNextState: Transition = (state, shiftType, day) => {
    const index = hasFixedWork[day] ? fixedWorkIndex : shiftType;
    let next = state.transitions[index];
    if (next === undefined) next = state.transitions[index] = computeNextState(state, shiftType, day);
    const isLastDay = day === hasFixedWork.length - 1;
    return next && isLastDay && !advanceRunOverDays(next.run, daysAfter, runLimits) ? null : next;
  };

  const run = advanceRunOverDays(INITIAL_RUN, daysBefore, runLimits);
  return {
    initialStates: run ? [internState(run, ...previousShiftTypes, successionGaps[NO_SHIFT]!)] : [],
    getNextState,
  };
}

function getTransitionCost({ runCost, shiftChangeCost }: EmployeeModel, from: State, to: State): number {
  if (from.run.lastStatus === 'off') return to.run.lastStatus === 'off' ? 0 : runCost + from.singleDayOffCost;
  return isShiftChange(from.lastShiftType, to.lastShiftType) ? shiftChangeCost : 0;
}

type Expansion = { layer: Layer; nextStates: State[] };

function expandStates(
  employee: EmployeeModel,
  states: State[],
  shiftTypes: ShiftType[],
  day: number,
  getNextState: Transition,
): Expansion {
  const layer = createLayer(hasSequenceCosts(employee));
  const edgeStates: State[] = [];
  for (const state of states) {
    for (const shiftType of shiftTypes) {
      const next = getNextState(state, shiftType, day);
      if (!next) continue;
      layer.shiftTypes.push(shiftType);
      layer.edgeCosts?.push(Math.round(getTransitionCost(employee, state, next) * SCALE));
      edgeStates.push(next);
    }
    layer.edgeEnds.push(edgeStates.length);
    layer.workedPreviousDay.push(state.run.lastStatus !== 'off');
  }
  const nextStates = [...new Set(edgeStates)].sort((first, second) => first.id - second.id);
  const isLastDay = day === employee.assignmentCosts.length - 1;
  layer.nextNodes = edgeStates.map((state) => (isLastDay ? 0 : nextStates.indexOf(state)));
  return { layer, nextStates };
}

/** Builds the graph of the schedules over `shiftTypes` that satisfy every constraint except the resources. */
export function* buildSequenceGraph(
  problem: Problem,
  employee: EmployeeModel,
  shiftTypes: ShiftType[],
): Steps<Graph> {
  const { assignmentCosts, hasFixedWork } = employee;
  const { initialStates, getNextState } = createAutomaton(problem, employee, shiftTypes);
  const candidates = [NO_SHIFT, ...shiftTypes];
  // Days with the same states and allowed shift types share one layer.
  const expansions = new Map<string, Expansion>();
  const graph: Graph = [];
  let states = initialStates;

  for (let day = 0; day < assignmentCosts.length; day++) {
    const allowed = candidates.filter((shiftType) => assignmentCosts[day]![shiftType] !== undefined);
    const isLastDay = day === assignmentCosts.length - 1;
    const key = `${isLastDay} ${hasFixedWork[day]} ${allowed.join()} ${states.map(({ id }) => id).join()}`;
    if (!expansions.has(key)) {
      yield;
      expansions.set(key, expandStates(employee, states, allowed, day, getNextState));
    }
    const { layer, nextStates } = expansions.get(key)!;
    graph.push(layer);
    states = nextStates;
  }
  return graph;
}
