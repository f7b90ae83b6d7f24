import type { CellObject, Row } from 'write-excel-file/universal-single-thread';
import { badgeColors } from '@/design-system/badge-colors';
import { COLORS } from '@/design-system/tokens';
import { datesIn, includesDate, weekNumber } from '@/models/dates/date-range';
import { weekdayOf, type IsoDate } from '@/models/dates/iso-date';
import { CUSTOM_LOOK } from '@/models/day-plan';
import { isHoliday } from '@/models/holidays/holiday';
import { sumBy } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import type { Wording } from '@/models/locale/wording';
import type { ReportProgress } from '../../progress';
import type { DayEntry } from '../day-entries';
import { inSteps, stageOf } from '../in-steps';
import type { Roster } from '../roster';
import { rosterWeeks, type RosterWeek, type WeekRow } from '../roster-weeks';
import { columnWidths, dateCell, HEAD_STYLE, hoursCell, widthForNames, type Worksheet } from './cells';

const LINE_HEIGHT = 16;

function dayCell({ format }: Wording, entries: readonly DayEntry[]): CellObject | null {
  if (entries.length === 0) return null;
  const value = entries
    .map(({ name, times }) => (times ? `${name}\n${format.times(times)}` : name))
    .join('\n');
  const work = entries.find(({ kind }) => kind === 'work');
  const cell = { value, align: 'center', alignVertical: 'center', wrap: true } satisfies CellObject;
  if (work)
    return { ...cell, backgroundColor: badgeColors((work.template ?? CUSTOM_LOOK).colorHex, 'light').fill };
  return entries.some(({ kind }) => kind === 'absence')
    ? { ...cell, textColor: COLORS.light.accent, fontStyle: 'italic' }
    : { ...cell, textColor: COLORS.light.tertiary };
}

function employeeRow(wording: Wording, { employee, days, minutes }: WeekRow): Row {
  const lines = Math.max(2, ...days.map((entries) => sumBy(entries, ({ times }) => (times ? 2 : 1))));
  return [
    { value: employee.name, fontWeight: 'bold', alignVertical: 'center', height: lines * LINE_HEIGHT },
    ...days.map((entries) => dayCell(wording, entries)),
    { ...hoursCell(minutes), alignVertical: 'center' },
  ];
}

function weekRows(wording: Wording, { data, range }: Roster, { week, rows }: RosterWeek): Row[] {
  const { t, format } = wording;
  const dayHeads = (cellOf: (date: IsoDate) => CellObject): CellObject[] =>
    datesIn(week).map((date) => ({
      ...(includesDate(range, date) && cellOf(date)),
      ...HEAD_STYLE,
      ...(isHoliday(data.holidays, date) && { textColor: COLORS.light.danger }),
      align: 'center',
    }));
  const weekdayCell = (date: IsoDate): CellObject => ({
    value: dotted(
      format.weekday(weekdayOf(date), 'weekdayShort'),
      isHoliday(data.holidays, date) && t('common.holiday'),
    ),
  });
  return [
    [
      { value: t('common.weekNumber', { number: weekNumber(week) }), ...HEAD_STYLE },
      ...dayHeads(weekdayCell),
      HEAD_STYLE,
    ],
    [
      HEAD_STYLE,
      ...dayHeads(dateCell),
      { value: t('exporting.column.hours'), ...HEAD_STYLE, align: 'right' },
    ],
    ...rows.map((row) => employeeRow(wording, row)),
    [],
  ];
}

export async function gridSheet(
  wording: Wording,
  roster: Roster,
  report: ReportProgress,
): Promise<Worksheet> {
  const weeks = await rosterWeeks(wording, roster, stageOf(report, 0, 0.5));
  const rows = await inSteps(weeks, 1, stageOf(report, 0.5, 1), (slice) =>
    slice.flatMap((week) => weekRows(wording, roster, week)),
  );
  const dayWidth = wording.format.locale.hour12 ? 20 : 15;
  return {
    sheet: wording.t('exporting.roster'),
    data: rows.flat(),
    columns: columnWidths(widthForNames(roster.employees), ...Array<number>(7).fill(dayWidth), 9),
    orientation: 'landscape',
    stickyColumnsCount: 1,
  };
}
