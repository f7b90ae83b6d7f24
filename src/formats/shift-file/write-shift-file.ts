import type { DateRange } from '@/models/dates/date-range';
import { lookOfShift } from '@/models/day-plan';
import type { Employee } from '@/models/employees/employee-schema';
import type { PlannerData } from '@/models/planner-data';
import { byStart, shiftsIn } from '@/models/shifts/shift-months';
import type { Shift } from '@/models/shifts/shift-schema';
import { isDisplaced } from '@/models/time-off/absence';
import { SHIFT_FILE_HEAD } from './shift-file-layout';

/** Rest days travel too, but neither count includes them. */
type WrittenShiftFile = { text: string; shifts: number; leftOutForLeave: number };

const workCount = (shifts: readonly Shift[]): number => shifts.filter((shift) => !shift.isRest).length;

export function writeShiftFile(
  data: PlannerData,
  employee: Employee,
  { from, to }: DateRange,
  { withNotes }: { withNotes: boolean },
): WrittenShiftFile {
  const own = shiftsIn(data.shifts, { from, to }).filter((shift) => shift.employeeId === employee.id);
  const sent = own.filter((shift) => !isDisplaced(data.timeOff, shift)).sort(byStart);
  const shifts = sent.map((shift) => {
    const { name, colorHex, icon } = lookOfShift(data.templates, shift);
    return {
      date: shift.date,
      start: shift.start,
      end: shift.end,
      breakMin: shift.breakMin,
      name: name ?? '',
      color: colorHex,
      icon: name && icon,
      // With `start` equal to `end`, only `isRest` distinguishes a rest day from a 24-hour shift.
      isRest: shift.isRest || (shift.start === shift.end ? false : undefined),
      clockChangeMin: shift.clockChangeMin || undefined,
      note: (withNotes && shift.note) || undefined,
    };
  });
  return {
    text: JSON.stringify({
      ...SHIFT_FILE_HEAD,
      employee: { name: employee.name },
      range: { from, to },
      shifts,
    }),
    shifts: workCount(sent),
    leftOutForLeave: workCount(own) - workCount(sent),
  };
}
