import type { CellObject } from 'write-excel-file/universal-single-thread';
import { minuteOfDay, MINUTES_PER_DAY, type ClockTime } from '@/models/dates/clock-time';
import { perKey } from '@/models/lists';
import type { Wording } from '@/models/locale/wording';
import type { ReportProgress } from '../../progress';
import { inSteps, SHIFTS_PER_STEP } from '../in-steps';
import type { Roster } from '../roster';
import { shiftTableHead, shiftTableRows, type CellWriters } from '../shift-table';
import { columnWidths, dateCell, HEAD_STYLE, hoursCell, type Worksheet } from './cells';

export async function shiftsSheet(
  { t, format }: Wording,
  roster: Roster,
  report: ReportProgress,
): Promise<Worksheet> {
  const cells: CellWriters<CellObject> = {
    date: perKey(dateCell),
    hours: perKey(hoursCell),
    time: perKey((time: ClockTime) => ({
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
    columns: columnWidths(13, 22, 20, 11, 11, 15, 11, 40),
    stickyRowsCount: 1,
    autoFilter: { from: { row: 1, column: 1 }, to: { row: roster.shifts.length + 1, column: head.length } },
  };
}
