import { expect, it } from 'vitest';
import { aShiftOf, aTimeOff, ME, NIGHT, someData } from '../../../test/builders';
import { draftOfRequest, halfDayTimes, newRequestDraft, requestOfDraft } from './request-draft';

const DRAFT = newRequestDraft('new', { employeeId: ME.id, date: '2026-09-07' });
const read = (fields) => requestOfDraft({ ...DRAFT, ...fields }, false);

it('approves a new request in single mode and leaves it pending in team mode', () => {
  expect(requestOfDraft(DRAFT, false).value.status).toBe('approved');
  expect(requestOfDraft(DRAFT, true).value.status).toBe('pending');
});

it.each([
  aTimeOff('2026-09-07', '2026-09-11', { note: 'Lisbon', status: 'rejected' }),
  aTimeOff('2026-09-07', '2026-09-07', { halfDay: true, startTime: '13:00', endTime: '17:00' }),
  aTimeOff('2026-09-07', '2026-09-07', { type: 'permit', startTime: '23:00', endTime: '01:00' }),
])('saves an untouched $type as it was', (request) => {
  expect(requestOfDraft(draftOfRequest(request), true).value).toEqual(request);
});

it('drops the fields that the chosen type and dates do not have', () => {
  expect(read({ halfDay: true, to: '2026-09-08' }).value).toEqual(
    aTimeOff('2026-09-07', '2026-09-08', { id: 'new' }),
  );
  expect(read({ halfDay: true, type: 'sick' }).value).not.toHaveProperty('halfDay');
  expect(read({ type: 'permit', to: '2026-09-01' }).value.endDate).toBe('2026-09-07');
});

it('refuses a reversed range, more than 366 days and a permit without a length', () => {
  expect(read({ to: '2026-09-06' }).error).toBe('endBeforeStart');
  expect(read({ to: '2027-09-07' }).ok).toBe(true);
  expect(read({ to: '2027-09-08' }).error).toBe('tooLong');
  expect(read({ type: 'permit', end: DRAFT.start }).error).toBe('sameTimes');
});

it('starts a half day as the first half of the shift, or of a contracted day', () => {
  const data = someData({ shifts: [aShiftOf(NIGHT, '2026-09-07')] });
  expect(halfDayTimes(data, ME, '2026-09-07')).toEqual({ start: '22:00', end: '02:00' });
  expect(halfDayTimes(data, ME, '2026-09-08')).toEqual({ start: '09:00', end: '13:00' });
});
