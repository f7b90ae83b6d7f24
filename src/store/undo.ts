import type { Reducer } from '@reduxjs/toolkit';
import type { PlannerData } from '@/models/planner-data';
import { allDataDeleted, lastEditUndone } from './data-events';

const HISTORY_LENGTH = 50;

/** Both versions share every record that the edit left alone, so a step is cheap to keep. */
export type UndoStep = { before: PlannerData; after: PlannerData };

/** Puts back the fields that differ between `before` and `after`, and keeps what changed elsewhere since. */
function reverted<Fields extends object>(current: Fields, before: Fields, after: Fields): Fields {
  const result = { ...current };
  for (const key of Object.keys({ ...before, ...after }) as (keyof Fields)[]) {
    if (before[key] === after[key]) continue;
    if (key in before) result[key] = before[key];
    else delete result[key];
  }
  return result;
}

function undo(data: PlannerData, { before, after }: UndoStep): PlannerData {
  if (data === after) return before;
  return {
    ...reverted(data, before, after),
    settings: reverted(data.settings, before.settings, after.settings),
    shifts: reverted(data.shifts, before.shifts, after.shifts),
  };
}

export function withUndo<State extends { data: PlannerData; history: UndoStep[] }>(
  reducer: Reducer<State>,
): Reducer<State> {
  return (state, action) => {
    const next = reducer(state, action);
    if (allDataDeleted.match(action)) return { ...next, history: [] };
    if (lastEditUndone.match(action)) {
      const step = next.history.at(-1);
      return step ? { ...next, data: undo(next.data, step), history: next.history.slice(0, -1) } : next;
    }
    if (!state || !action.type.startsWith('edit/')) return next;
    return {
      ...next,
      history: [...next.history.slice(1 - HISTORY_LENGTH), { before: state.data, after: next.data }],
    };
  };
}
