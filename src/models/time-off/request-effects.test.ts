import { expect, it } from 'vitest';
import { anEmployee, aShiftOf, aTimeOff, ME, MORNING, someData } from '../../../test/builders';
import { balancesAfter, lengthOfRequest, othersOff, shortfallsAfter } from './request-effects';

const ASKED = aTimeOff('2026-09-07', '2026-09-11', { status: 'pending' });

it('gives the balance after a request for each year that it touches', () => {
  const request = { ...ASKED, startDate: '2026-12-30', endDate: '2027-01-05' };
  expect(balancesAfter(someData({ timeOff: [aTimeOff('2026-03-02'), request] }), ME, request)).toEqual([
    { year: 2026, remaining: 17 },
    { year: 2027, remaining: 17 },
  ]);
});

it('puts an edited request in place of its saved version', () => {
  const saved = { ...ASKED, status: 'approved' };
  const data = someData({ timeOff: [saved] });
  expect(balancesAfter(data, ME, { ...saved, endDate: '2026-09-08' })).toEqual([
    { year: 2026, remaining: 18 },
  ]);
});

it('gives a request’s own length, less the days that sick leave took', () => {
  const data = someData({
    timeOff: [aTimeOff('2026-09-08', '2026-09-09', { type: 'sick' }), aTimeOff('2026-09-10')],
  });
  expect(lengthOfRequest(data, ME, ASKED)).toBe(3);
  expect(lengthOfRequest(data, ME, aTimeOff('2026-09-10', '2026-09-10', { halfDay: true }))).toBe(0.5);
});

it('names the colleagues who are off or have asked on the same dates', () => {
  const requests = {
    Ana: { startDate: '2026-09-11', endDate: '2026-09-20' },
    Ben: { status: 'pending' },
    Cleo: { status: 'rejected' },
    Dev: { startDate: '2026-09-12', endDate: '2026-09-20' },
  };
  const data = someData({
    employees: [ME, ...Object.keys(requests).map((name) => anEmployee({ id: name, name }))],
    timeOff: [
      ASKED,
      ...Object.entries(requests).map(([employeeId, fields]) =>
        aTimeOff('2026-09-08', '2026-09-08', { employeeId, ...fields }),
      ),
    ],
  });
  expect(othersOff(data, ASKED).map(({ employee, isPending }) => [employee.name, isPending])).toEqual([
    ['Ana', false],
    ['Ben', true],
  ]);
});

it('reports only the shortfalls that the request would cause or deepen', () => {
  const dana = anEmployee();
  const data = someData({
    employees: [ME, dana],
    templates: [{ ...MORNING, cover: [1, 1, 2, 1, 1, 0, 0] }],
    shifts: [
      ...['2026-09-07', '2026-09-08', '2026-09-09'].map((date) => aShiftOf(MORNING, date)),
      aShiftOf(MORNING, '2026-09-07', { employeeId: dana.id }),
    ],
  });
  expect(shortfallsAfter(data, ASKED).map(({ date, missing }) => [date, missing])).toEqual([
    ['2026-09-08', 1],
    ['2026-09-09', 2],
  ]);
  expect(shortfallsAfter(data, aTimeOff('2026-09-09', '2026-09-09', { halfDay: true }))).toEqual([]);
});
