import { clockTimeAt, minuteOfDay } from '@/models/dates/clock-time';
import { addMonths, datesIn, monthOf, monthRange, type DateRange } from '@/models/dates/date-range';
import { addDays, daysBetween, yearOf, type IsoDate } from '@/models/dates/iso-date';
import { newEmployee } from '@/models/employees/employee';
import type { Employee } from '@/models/employees/employee-schema';
import { nextColor } from '@/models/palette';
import { EMPTY_DATA, type PlannerData } from '@/models/planner-data';
import { shiftFromTemplate } from '@/models/shifts/shift';
import { groupByMonth } from '@/models/shifts/shift-months';
import type { Shift } from '@/models/shifts/shift-schema';
import { stockTemplate } from '@/models/templates/stock-templates';
import type { ShiftTemplate } from '@/models/templates/template-schema';
import { createDice, type Dice } from './dice';
import { generateLeave } from './generate-leave';
import { generateNotes } from './generate-notes';

type Recipe = { people: number; years: number; today: IsoDate; seed?: number };

const NAMES = ['Me', 'Dana', 'Luca', 'Inès', 'Jonas', 'Marta', 'Sam', 'Noor', 'Alex', 'Robin', 'Kim', 'Elif'];
const HOLIDAYS = {
  '01-01': 'New Year’s Day',
  '01-06': 'Epiphany',
  '05-01': 'Labour Day',
  '08-15': 'Assumption',
  '12-25': 'Christmas Day',
};
// Morning, afternoon, night and rest. "Me" starts the cycle today.
const CYCLE = [2, 2, 3, 3, 3, 0, 0, 1, 1];

function generateEmployees(people: number, since: IsoDate, dice: Dice): Employee[] {
  const premiums = {
    nightFrom: '22:00',
    nightTo: '06:00',
    nightPct: 25,
    saturdayPct: 0,
    sundayPct: 50,
    holidayPct: 100,
    overtimePct: 25,
  };
  const employees: Employee[] = [];
  for (let index = 0; index < people; index++) {
    const name =
      index < NAMES.length ? `${NAMES[index]}` : `${NAMES[1 + (index % (NAMES.length - 1))]} ${index}`;
    employees.push({
      ...newEmployee(dice.id(), name),
      weeklyHours: 35,
      vacationDaysYear: 25,
      colorHex: nextColor(employees),
      isSelf: index === 0,
      pay: { rates: [{ from: since, perHour: 18 + dice.below(6) }], ...premiums },
    });
  }
  return employees;
}

function generateShifts(
  employees: Employee[],
  templates: ShiftTemplate[],
  range: DateRange,
  today: IsoDate,
  dice: Dice,
): Shift[] {
  return datesIn(range).flatMap((date) =>
    employees.flatMap((employee, position) => {
      const template = templates[CYCLE.at((daysBetween(today, date) + position * 2) % CYCLE.length) ?? 0];
      if (!template) return [];
      const shift = shiftFromTemplate(dice.id(), template, { employeeId: employee.id, date });
      const stayedLate = date < today && !shift.isRest && dice.chance(0.06);
      if (!stayedLate) return shift;
      return {
        ...shift,
        end: clockTimeAt(minuteOfDay(shift.end) + 60 + 30 * dice.below(3)),
        note: 'Stayed for the handover',
      };
    }),
  );
}

/** A believable planner that ends three months after today. The same recipe gives the same data. */
export function generateData({ people, years, today, seed = 1 }: Recipe): PlannerData {
  const dice = createDice(seed);
  const to = monthRange(monthOf(addMonths(today, 3))).to;
  const range = { from: addMonths(addDays(to, 1), -12 * years), to };
  const teamMode = people > 1;
  const cover = Array<number>(7).fill(Math.max(1, Math.floor(people / 6)));
  const work = { breakMin: 30, ...(teamMode && { cover }) };
  const templates = [
    { ...stockTemplate('morning', dice.id(), 'Morning'), ...work },
    { ...stockTemplate('afternoon', dice.id(), 'Afternoon'), ...work },
    { ...stockTemplate('night', dice.id(), 'Night'), ...work },
    stockTemplate('rest', dice.id(), 'Rest'),
  ];
  const employees = generateEmployees(people, range.from, dice);

  return {
    settings: { ...EMPTY_DATA.settings, teamMode, proUnlocked: true, purchaseId: 'demo-purchase' },
    employees,
    templates,
    shifts: groupByMonth(generateShifts(employees, templates, range, today, dice)),
    patterns: [
      {
        id: dice.id(),
        name: 'Early week',
        days: [0, 0, 0, 0, 0, 3, 3].map((index) => templates[index]?.id ?? null),
      },
    ],
    timeOff: generateLeave(employees, range, today, dice),
    holidays: Object.entries(HOLIDAYS).map(([day, name]) => ({
      id: dice.id(),
      name,
      date: `${yearOf(today)}-${day}`,
      recurring: true,
    })),
    notes: generateNotes(Math.ceil(people / 8), today, dice),
    rotations: [],
  };
}
