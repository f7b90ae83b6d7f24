import { addDays, type IsoDate } from '@/models/dates/iso-date';
import { perKey } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import { shiftName, type Wording } from '@/models/locale/wording';
import type { Shift } from '@/models/shifts/shift-schema';
import { instantsOf } from '@/models/shifts/shift-time';
import { ignoreProgress, type ReportProgress } from '../../progress';
import { inSteps, SHIFTS_PER_STEP } from '../in-steps';
import { soleEmployee, type Roster, type RosterShift } from '../roster';
import { loadTextLine } from './text-line';

const lines = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join('\r\n');

const dateValue = (date: IsoDate): string => date.replace(/-/g, '');
const instantValue = perKey((time: number) => new Date(time).toISOString().replace(/[-:]|\.\d+/g, ''));

function timing(shift: Shift): string {
  if (shift.isRest) {
    return lines(
      `DTSTART;VALUE=DATE:${dateValue(shift.date)}`,
      `DTEND;VALUE=DATE:${dateValue(addDays(shift.date, 1))}`,
      'TRANSP:TRANSPARENT',
      'X-ROTALARK-REST:TRUE',
    );
  }
  const { start, end } = instantsOf(shift);
  return lines(
    `DTSTART:${instantValue(start.getTime())}`,
    `DTEND:${instantValue(end.getTime())}`,
    `X-ROTALARK-BREAK:${shift.breakMin}`,
    !!shift.clockChangeMin && `X-ROTALARK-CLOCK-CHANGE:${shift.clockChangeMin}`,
  );
}

/**
 * Names an event by its person, date and place in that day. A shift's own id would not do: repainting a day makes
 * a new shift, and the calendar would then show both.
 */
function eventIds(): (placed: RosterShift) => string {
  const latest = new Map<string, { date: IsoDate; place: number }>();
  return ({ employee, date }) => {
    const before = latest.get(employee.id);
    const place = before?.date === date ? before.place + 1 : 1;
    latest.set(employee.id, { date, place });
    return `${date}-${place}-${employee.id}@rotalark`;
  };
}

export async function writeCalendarFile(
  roster: Roster,
  { wording, now }: { wording: Wording; now: Date },
  report: ReportProgress = ignoreProgress,
): Promise<string> {
  const textLine = await loadTextLine();
  const repeated = perKey((name: string) => perKey((text: string) => textLine(name, text)));
  const idOf = eventIds();
  const isTeam = !soleEmployee(roster);
  // A calendar takes over a known event's changes only when its sequence number has grown.
  const revision = lines(
    `DTSTAMP:${instantValue(now.getTime())}`,
    `SEQUENCE:${Math.floor(now.getTime() / 60_000)}`,
  );

  function event(placed: RosterShift): string {
    const { employee, shift, template } = placed;
    const name = shiftName(wording, { name: template?.name, isRest: shift.isRest });
    return lines(
      'BEGIN:VEVENT',
      textLine('uid', idOf(placed)),
      revision,
      repeated('summary')(dotted(isTeam && employee.name, name)),
      shift.note && repeated('description')(shift.note),
      timing(shift),
      repeated('x-rotalark-employee')(employee.name),
      repeated('x-rotalark-template')(template?.name ?? ''),
      shift.note && repeated('x-rotalark-note')(shift.note),
      'END:VEVENT',
    );
  }

  const events = await inSteps(roster.shifts, SHIFTS_PER_STEP, report, (shifts) =>
    lines(...shifts.map(event)),
  );
  const head = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Rotalark//Shifts//EN', 'METHOD:PUBLISH'];
  return lines(...head, ...events, 'END:VCALENDAR\r\n');
}
