import { perKey } from '@/models/lists';
import { EMPTY_DATA, type PlannerData } from '@/models/planner-data';
import type { Shift } from '@/models/shifts/shift-schema';

/** Each collection is a part, and so is each month of shifts. */
export type Parts = Record<string, unknown>;

type ShiftDetails = Omit<Shift, 'id' | 'date' | 'employeeId'>;

/** What a month's shifts have in common is written once, which makes it a quarter of the size. */
type PackedMonth = {
  employees: string[];
  details: ShiftDetails[];
  rows: [id: string, date: string, employee: number, details: number][];
};

const isMonth = (name: string): boolean => /^\d/.test(name);

export function toParts({ shifts, ...collections }: PlannerData): Parts {
  return Object.assign(collections, shifts);
}

export function fromParts(parts: [name: string, value: unknown][]): PlannerData {
  return {
    ...EMPTY_DATA,
    ...Object.fromEntries(parts.filter(([name]) => !isMonth(name))),
    shifts: Object.fromEntries(parts.filter(([name]) => isMonth(name))) as PlannerData['shifts'],
  };
}

function pack(shifts: Shift[]): PackedMonth {
  const employees: string[] = [];
  const details: ShiftDetails[] = [];
  const employeeIndex = perKey((id: string) => employees.push(id) - 1);
  const detailsIndex = perKey((json: string) => details.push(JSON.parse(json) as ShiftDetails) - 1);
  const rows = shifts.map(({ id, date, employeeId, ...rest }): PackedMonth['rows'][number] => [
    id,
    date,
    employeeIndex(employeeId),
    detailsIndex(JSON.stringify(rest)),
  ]);
  return { employees, details, rows };
}

function unpack({ employees, details, rows }: PackedMonth): Shift[] {
  return rows.map(
    (row) => ({ id: row[0], employeeId: employees[row[2]], date: row[1], ...details[row[3]] }) as Shift,
  );
}

export function writePart(name: string, value: unknown): string {
  return JSON.stringify(isMonth(name) ? pack(value as Shift[]) : value);
}

/** For text whose checksum has been checked. */
export function readPart(name: string, text: string): unknown {
  const value: unknown = JSON.parse(text);
  return isMonth(name) ? unpack(value as PackedMonth) : value;
}
