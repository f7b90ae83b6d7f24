import { expect, it } from 'vitest';
import { aShift, aShiftOf, countingIds, ME, NIGHT, someData } from '../../../test/builders';
import { inEveryTimeZone } from '../../../test/time-zones';
import { applyChanges } from '../changes/change-set';
import { countChanges } from '../changes/change-summary';
import { adoptingWorkDays, planWeeklyPattern, workDaysOf } from './weekly-pattern';

const MORNINGS = [...Array(5).fill('morning'), null, null];
const FOUR_WEEKS = { from: '2026-09-09', to: '2026-10-06' };

const plan = (data, conflict, range = FOUR_WEEKS, days = MORNINGS) =>
  planWeeklyPattern(data, days, [ME.id], { range, conflict }, countingIds());

inEveryTimeZone(() => {
  it('plans each matching weekday once, and nothing on a second go', () => {
    const changes = plan(someData(), 'skip');
    expect(changes.add).toHaveLength(20);
    expect(changes.add.slice(2, 4).map(({ date }) => date)).toEqual(['2026-09-11', '2026-09-14']);
    expect(plan(applyChanges(someData(), changes), 'skip')).toEqual({ add: [], remove: [], skipped: 20 });
  });

  it("skips or overwrites only that employee's shifts on days that the pattern fills", () => {
    const thursday = [aShiftOf(NIGHT, '2026-09-10'), aShift({ date: '2026-09-10' })];
    const data = someData({
      shifts: [
        ...thursday,
        aShift({ date: '2026-09-12' }),
        aShift({ date: '2026-09-11', employeeId: 'dana' }),
      ],
    });
    expect(countChanges(data, plan(data, 'skip'))).toMatchObject({ work: 19, removed: 0, skipped: 1 });
    expect(countChanges(data, plan(data, 'overwrite'))).toMatchObject({ work: 20, removed: 2, skipped: 0 });
    expect(new Set(plan(data, 'overwrite').remove)).toEqual(new Set(thursday));
  });

  it('stops after 366 days', () => {
    const { add } = plan(
      someData(),
      'skip',
      { from: '2027-01-01', to: '2030-01-01' },
      Array(7).fill('morning'),
    );
    expect(add).toHaveLength(366);
    expect(add.at(-1).date).toBe('2028-01-01');
  });
});

it('offers its working days only to people who have others', () => {
  const { templates } = someData();
  expect(adoptingWorkDays([ME], workDaysOf(templates, MORNINGS))).toEqual([]);
  const weekend = workDaysOf(templates, ['rest', null, null, null, null, 'night', 'night']);
  expect(adoptingWorkDays([ME], weekend)).toEqual([{ ...ME, workDays: [6, 7] }]);
});
