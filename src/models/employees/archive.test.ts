import { expect, it } from 'vitest';
import { AFTERNOON, anEmployee, aShiftOf, ME, MORNING, REST, someData } from '../../../test/builders';
import { applyChanges } from '../changes/change-set';
import { allShifts } from '../shifts/shift-months';
import { archiveEmployee, futureShifts } from './archive';

const dana = anEmployee();
const hers = (template, date) => aShiftOf(template, date, { employeeId: dana.id });
const follower = ({ id }) => ({ employeeId: id, firstDay: '2026-09-01', until: '2026-12-31' });
const staying = [hers(MORNING, '2026-08-31'), hers(MORNING, '2026-09-02'), aShiftOf(MORNING, '2026-09-03')];
const future = [hers(AFTERNOON, '2026-09-02'), hers(REST, '2026-09-03'), hers(MORNING, '2027-01-01')];
const data = someData({
  employees: [ME, dana],
  shifts: [...staying, ...[...future].reverse()],
  rotations: [{ id: 'r', name: 'On, off', days: [MORNING.id, REST.id], followers: [ME, dana].map(follower) }],
});

it('finds the shifts that have not started, in order', () => {
  expect(futureShifts(data.shifts, dana.id, new Date(2026, 8, 2, 9))).toEqual(future);
});

it('keeps the past and other people’s shifts, and ends the place in a rotation', () => {
  const after = applyChanges(data, archiveEmployee(data, dana, future));
  expect(after.employees).toEqual([ME, { ...dana, archived: true }]);
  expect(allShifts(after.shifts)).toEqual(staying);
  expect(after.rotations[0].followers).toEqual([follower(ME)]);
});
