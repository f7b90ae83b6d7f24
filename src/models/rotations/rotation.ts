import type { ChangeSet, NewId } from '../changes/change-set';
import { weekRange, type DateRange } from '../dates/date-range';
import { addDays, daysBetween, earlier, later, type IsoDate } from '../dates/iso-date';
import { activeEmployees } from '../employees/employee';
import { findById, upsert } from '../lists';
import { cappedRange, repeatCycle, type Phase, type Stretch } from '../patterns/cycle';
import type { PlannerData } from '../planner-data';
import { shiftsIn } from '../shifts/shift-months';
import type { ShiftTemplate } from '../templates/template-schema';
import type { Rotation } from './rotation-schema';

export const ROTATION_LENGTH = { min: 2, max: 84 };

const NOTICE_DAYS = 21;

/** A rotation with the templates that applying it would create. */
export type RotationKit = { rotation: Rotation; newTemplates: ShiftTemplate[] };

/** How many days ahead of the first person each one is. People beyond a preset's crews join them in turn. */
export function crewOffsets({ days, crewOffsets: own }: Rotation, people: number): number[] {
  return Array.from(
    { length: people },
    (_, index) => own?.[index % own.length] ?? Math.floor((index * days.length) / people),
  );
}

/**
 * Where each person is in the cycle. A day that the user chose comes first, then the phase that the person
 * already follows, and last their crew's offset from the first person.
 */
export function phasesFor(
  rotation: Rotation,
  employeeIds: readonly string[],
  chosenDays: Record<string, number>,
  today: IsoDate,
): Phase[] {
  const settledFirstDay = (employeeId: string): IsoDate | undefined => {
    const chosen = chosenDays[employeeId];
    return chosen === undefined
      ? rotation.followers.find((follower) => follower.employeeId === employeeId)?.firstDay
      : addDays(today, -chosen);
  };
  const [leadId = ''] = employeeIds;
  // Cycles of whole weeks are written from Monday.
  const usualStart = rotation.days.length % 7 === 0 ? weekRange(today, 1).from : today;
  const lead = settledFirstDay(leadId) ?? usualStart;
  const offsets = crewOffsets(rotation, employeeIds.length);
  return employeeIds.map((employeeId, index) => ({
    employeeId,
    firstDay: settledFirstDay(employeeId) ?? addDays(lead, -(offsets[index] ?? 0)),
  }));
}

/** Also records who follows the rotation, so that extending it keeps each one's phase. */
export function planRotation(
  data: PlannerData,
  { rotation, newTemplates }: RotationKit,
  phases: readonly Phase[],
  stretch: Stretch,
  newId: NewId,
): ChangeSet {
  const templates = newTemplates.filter(({ id }) => rotation.days.includes(id));
  const followers = new Map(rotation.followers.map((follower) => [follower.employeeId, follower]));
  const { to } = cappedRange(stretch.range);
  for (const phase of phases)
    followers.set(phase.employeeId, {
      ...phase,
      until: later(to, followers.get(phase.employeeId)?.until ?? to),
    });
  return {
    ...repeatCycle(
      { ...data, templates: upsert(data.templates, templates) },
      rotation.days,
      phases,
      stretch,
      newId,
    ),
    templates,
    rotations: [{ ...rotation, followers: [...followers.values()] }],
  };
}

export function activeFollowers(
  { employees, settings }: PlannerData,
  rotation: Rotation,
): Rotation['followers'] {
  const active = activeEmployees(employees, settings.teamMode);
  return rotation.followers.filter(({ employeeId }) => findById(active, employeeId));
}

/** The last day for which everyone who follows it is planned. */
export function plannedUntil(followers: Rotation['followers']): IsoDate | undefined {
  return followers.length > 0 ? followers.map(({ until }) => until).reduce(earlier) : undefined;
}

/** A year, from where the rotation ends or else from today. */
export function nextStretch(followers: Rotation['followers'], today: IsoDate): DateRange {
  const until = plannedUntil(followers);
  const from = until && daysBetween(until, today) <= NOTICE_DAYS ? addDays(until, 1) : today;
  return { from, to: addDays(from, 364) };
}

/** Rotations that end within three weeks of today for someone who has nothing planned after that. */
export function rotationsRunningOut(
  data: PlannerData,
  today: IsoDate,
): { rotation: Rotation; until: IsoDate }[] {
  return data.rotations.flatMap((rotation) => {
    const stranded = activeFollowers(data, rotation).filter(
      ({ employeeId, until }) =>
        Math.abs(daysBetween(today, until)) <= NOTICE_DAYS &&
        !shiftsIn(data.shifts, { from: addDays(until, 1), to: addDays(until, 7) }).some(
          (shift) => shift.employeeId === employeeId,
        ),
    );
    const until = plannedUntil(stranded);
    return until ? { rotation, until } : [];
  });
}
