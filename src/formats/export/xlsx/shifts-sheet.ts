import type { CellObject } from 'write-excel-file/universal-single-thread';
import { minuteOfDay, MINUTES_PER_DAY, type ClockTime } from '@/models/dates/clock-time';
import type { IsoDate } from '@/models/dates/iso-date';
import { perKey } from '@/models/lists';
import type { Wording } from '@/models/locale/wording';
import type { ReportProgress } from '../../progress';
import { inSteps, SHIFTS_PER_STEP } from '../in-steps';
import type { Roster } from '../roster';
import { shiftTableHead, shiftTableRows, type CellWriters } from '../shift-table';
import { columnWidths, dateCell, HEAD_STYLE, hoursCell, widthForNames, type Worksheet } from './cells';

export async function shiftsSheet(
  { t, format }: Wording,
  roster: Roster,
  report: ReportProgress,
): Promise<Worksheet> {
  // Everything stands at the left under its heading, because the filter's buttons cover a heading's right end.
  const cells: CellWriters<CellObject> = {
    date: perKey((date: IsoDate) => ({ ...dateCell(date), align: 'left' })),
    minutes: perKey((value: number) => ({ value, align: 'left' })),
    hours: perKey((minutes: number) => ({ ...hoursCell(minutes), align: 'left' })),
    time: perKey((time: ClockTime) => ({
      align: 'left',
      value: minuteOfDay(time) / MINUTES_PER_DAY,
      format: format.locale.hour12 ? 'h:mm AM/PM' : 'hh:mm',
    })),
  };
  const head = shiftTableHead(t).map((value) => ({ value, ...HEAD_STYLE, height: 22 }));
  const rows = await inSteps(roster.shifts, SHIFTS_PER_STEP, report, (shifts) =>
    shiftTableRows(t, shifts, cells),
  );
  return {
    sheet: t('exporting.shifts'),
    data: [head, ...rows.flat()],
    columns: columnWidths(
      13,
      widthForNames(roster.employees),
      widthForNames(roster.data.templates),
      10,
      10,
      15,
      11,
      9,
      30,
    ),
    orientation: 'landscape',
    stickyRowsCount: 1,
    autoFilter: { from: { row: 1, column: 1 }, to: { row: roster.shifts.length + 1, column: head.length } },
  };
}
