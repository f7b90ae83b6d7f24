import type { IsoMonth } from '@/models/dates/date-range';
import { sumBy } from '@/models/lists';
import type { Wording } from '@/models/locale/wording';
import type { PlannerData } from '@/models/planner-data';
import {
  daysMovedTo,
  isLinked,
  joinDays,
  linkedMonths,
  linkedShifts,
  type LinkedDays,
} from '@/models/system-calendar/linked-days';
import { eventOfShift } from '@/models/system-calendar/shift-event';
import type { KeyValueStore } from '../ports/storage';
import type { SystemCalendar, WritableCalendar } from '../ports/system-calendar';
import { openLedger, type CalendarLink, type EventLedger } from './event-ledger';
import { mirrorMonth, type WantedEvent } from './mirror-month';

export type MirrorRequest = ({ kind: 'add' } & CalendarLink) | { kind: 'removeAll' };

/** Without a request, the job only follows the data. */
type MirrorJob = {
  data: PlannerData;
  loadWording: () => Promise<Wording>;
  request?: MirrorRequest;
  onProgress?: (share: number) => void;
};

type MirrorProblem = 'denied' | 'calendarGone' | 'failed';

export type MirrorStatus = { calendar?: WritableCalendar; eventCount: number; problem?: MirrorProblem };

/** Android hands a deleted calendar's id to the next one, which may belong to a shared account. */
export const isSameCalendar = (first: WritableCalendar, second: WritableCalendar | undefined): boolean =>
  first.id === second?.id && first.account === second.account;

/** Tells the months whose events may differ between two versions, so that an edit costs one month's work. */
function changeTest(before: PlannerData | undefined, after: PlannerData): (month: IsoMonth) => boolean {
  const shared = ['settings', 'employees', 'templates', 'timeOff'] as const;
  if (!before || shared.some((part) => before[part] !== after[part])) return () => true;
  return (month) => before.shifts[month] !== after.shifts[month];
}

/** An event goes with its shift, also to a day that was never added. */
async function linkMovedShifts(
  ledger: EventLedger,
  data: PlannerData,
  hasChanged: (month: IsoMonth) => boolean,
): Promise<void> {
  const { link, months } = ledger;
  if (!link) return;
  const mirrored = new Set(
    [...months].flatMap(([month, entries]) => (hasChanged(month) ? [...entries.keys()] : [])),
  );
  const shifts = Object.entries(data.shifts).flatMap(([month, all]) =>
    hasChanged(month) ? all.filter(({ id }) => mirrored.has(id)) : [],
  );
  const moved = daysMovedTo(link.days, shifts);
  if (moved.length > 0) await ledger.saveLink({ ...link, days: joinDays(link.days, moved) });
}

function wantedEvents(
  { data, request }: MirrorJob,
  wording: Wording,
  days: LinkedDays,
  month: IsoMonth,
): Map<string, WantedEvent> {
  return new Map(
    linkedShifts(data, days, month).map((shift) => [
      shift.id,
      {
        event: eventOfShift(data, wording, shift),
        recheck: request?.kind === 'add' && isLinked(request.days, shift),
      },
    ]),
  );
}

async function reconcile(
  system: SystemCalendar,
  ledger: EventLedger,
  job: MirrorJob,
  mirrored: PlannerData | undefined,
): Promise<MirrorProblem | undefined> {
  const { data, request, onProgress } = job;
  // The wish is saved before any event is touched, so that an interrupted job is finished by the next.
  if (request?.kind === 'add') {
    await ledger.saveLink({
      calendar: request.calendar,
      days: joinDays(ledger.link?.days ?? [], request.days),
    });
  } else if (ledger.link && (request?.kind === 'removeAll' || data.employees.length === 0)) {
    await ledger.saveLink({ ...ledger.link, days: [] });
  }

  const hasChanged = changeTest(mirrored, data);
  await linkMovedShifts(ledger, data, hasChanged);
  if (!ledger.link) return undefined;
  if ((await system.permission()) !== 'granted') return 'denied';

  const { calendar, days } = ledger.link;
  const calendarId = (await system.calendars()).find((other) => isSameCalendar(other, calendar))?.id;
  if (calendarId === undefined && days.length > 0) return 'calendarGone';

  const wording = await job.loadWording();
  const months = [...new Set([...ledger.months.keys(), ...linkedMonths(days)])].filter(hasChanged);
  for (const [index, month] of months.entries()) {
    await mirrorMonth(
      { system, ledger, calendarId },
      month,
      wantedEvents(job, wording, days, month),
      (share) => onProgress?.((index + share) / months.length),
    );
  }
  if (days.length === 0) await ledger.saveLink(undefined);
  return undefined;
}

/** Makes the system calendar match the data. Run one job at a time. A job never rejects. */
export function calendarMirror(
  system: SystemCalendar,
  store: KeyValueStore,
): (job: MirrorJob) => Promise<MirrorStatus> {
  let ledger: EventLedger | undefined;
  let mirrored: PlannerData | undefined;

  async function attempt(job: MirrorJob): Promise<MirrorProblem | undefined> {
    // After a failure only storage knows which writes went through.
    if (!ledger || !mirrored) ledger = await openLedger(store);
    return reconcile(system, ledger, job, job.request ? undefined : mirrored);
  }

  return async (job) => {
    const problem = await attempt(job).catch(() => 'failed' as const);
    mirrored = problem ? undefined : job.data;
    const eventCount = sumBy(ledger?.months.values() ?? [], (entries) => entries.size);
    return { calendar: ledger?.link?.calendar, eventCount, problem };
  };
}
