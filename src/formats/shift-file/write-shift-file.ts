import type { DateRange } from '@/models/dates/date-range';
import { lookOfShift } from '@/models/day-plan';
import type { Employee } from '@/models/employees/employee-schema';
import type { PlannerData } from '@/models/planner-data';
import { byStart, shiftsIn } from '@/models/shifts/shift-months';
import { isDisplaced } from '@/models/time-off/absence';
import { SHIFT_FILE_HEAD } from './shift-file-layout';

export function writeShiftFile(
  data: PlannerData,
  employee: Employee,
  { from, to }: DateRange,
  { withNotes }: { withNotes: boolean },
): string {
  const shifts = shiftsIn(data.shifts, { from, to })
    .filter((shift) => shift.employeeId === employee.id && !isDisplaced(data.timeOff, shift))
    .sort(byStart)
    .map((shift) => {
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
  return JSON.stringify({
    ...SHIFT_FILE_HEAD,
    employee: { name: employee.name },
    range: { from, to },
    shifts,
  });
}
