import { describe, expect, it } from 'vitest';
import { aShift, aTimeOff, ME, someData } from '../../../test/builders';
import { remainderBefore, withCarryOver } from './carry-over';
import { vacationBalance } from './vacation-balance';

const WEEK_OFF = aTimeOff('2026-09-07', '2026-09-11');

it('shows pending days beside the balance, without those that are already taken', () => {
  const timeOff = [
    WEEK_OFF,
    aTimeOff('2026-09-10', '2026-09-15', { status: 'pending' }),
    aTimeOff('2026-09-07', '2026-09-08', { status: 'pending', type: 'sick' }),
    aTimeOff('2026-10-05', '2026-10-09', { status: 'rejected' }),
  ];
  expect(vacationBalance(someData({ timeOff }), ME, 2026)).toEqual({
    allowance: 20,
    used: 5,
    pending: 2,
    remaining: 15,
  });
});

it('goes below zero', () => {
  const data = someData({ timeOff: [WEEK_OFF, aTimeOff('2026-09-14', '2026-09-14', { halfDay: true })] });
  expect(vacationBalance(data, { ...ME, vacationDaysYear: 3 }, 2026).remaining).toBe(-2.5);
});

describe('carry-over', () => {
  it('changes its own year alone, up or down', () => {
    const employee = withCarryOver(withCarryOver(ME, 2026, -8), 2027, 2.5);
    const allowances = [2025, 2026, 2027].map(
      (year) => vacationBalance(someData(), employee, year).allowance,
    );
    expect(allowances).toEqual([20, 12, 22.5]);
  });

  it('is offered from last year’s remainder, and not added unasked', () => {
    const data = someData({ timeOff: [WEEK_OFF] });
    expect(remainderBefore(data, ME, 2027)).toBe(15);
    expect(vacationBalance(data, ME, 2027).allowance).toBe(20);
    expect(remainderBefore(someData({ shifts: [aShift()] }), ME, 2027)).toBe(20);
  });

  it('is not offered from an overdrawn year, or from one without records', () => {
    const data = someData({ timeOff: [WEEK_OFF] });
    expect(remainderBefore(data, { ...ME, vacationDaysYear: 3 }, 2027)).toBe(0);
    expect(remainderBefore(data, ME, 2026)).toBe(0);
  });
});
