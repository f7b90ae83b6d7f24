import { describe, expect, it } from 'vitest';
import { applyChanges } from '@/models/changes/change-set';
import { allShifts } from '@/models/shifts/shift-months';
import { aShiftOf, aTimeOff, countingIds, MORNING, NIGHT, REST, someData } from '../../../test/builders';
import { createHandOverChanges, createSaveChanges } from './editor-changes';

const TUESDAY = '2026-09-08';
const SATURDAY = '2026-09-12';
const TUESDAY_MORNING = aShiftOf(MORNING, TUESDAY);
const SATURDAY_REST = aShiftOf(REST, SATURDAY);

const listShiftsAfter = (data, changes) =>
  allShifts(applyChanges(data, changes).shifts)
    .map(({ date, employeeId, templateId }) => `${date} ${employeeId} ${templateId}`)
    .sort();

describe('createSaveChanges', () => {
  function saveShift(shifts, shift, original) {
    const data = someData({ shifts });
    return listShiftsAfter(data, createSaveChanges(data, shift, original));
  }

  it('replaces a rest shift with a new work shift', () => {
    expect(saveShift([SATURDAY_REST], aShiftOf(MORNING, SATURDAY))).toEqual([`${SATURDAY} me morning`]);
  });

  it('keeps a rest shift that has a note', () => {
    expect(saveShift([{ ...SATURDAY_REST, note: 'Dentist' }], aShiftOf(MORNING, SATURDAY))).toHaveLength(2);
  });

  it('keeps other work shifts in the slot', () => {
    expect(saveShift([TUESDAY_MORNING], aShiftOf(NIGHT, TUESDAY))).toHaveLength(2);
  });

  it('keeps a rest shift when a work shift is edited within its slot', () => {
    const shifts = [TUESDAY_MORNING, aShiftOf(REST, TUESDAY)];
    expect(saveShift(shifts, { ...TUESDAY_MORNING, end: '15:00' }, TUESDAY_MORNING)).toHaveLength(2);
  });

  it('exchanges a moved work shift with the rest shift on its new date', () => {
    const moved = { ...TUESDAY_MORNING, date: SATURDAY };
    expect(saveShift([TUESDAY_MORNING, SATURDAY_REST], moved, TUESDAY_MORNING)).toEqual([
      `${TUESDAY} me rest`,
      `${SATURDAY} me morning`,
    ]);
  });

  it('does not move the rest shift to a date that still has work', () => {
    const shifts = [TUESDAY_MORNING, aShiftOf(NIGHT, TUESDAY), SATURDAY_REST];
    expect(saveShift(shifts, { ...TUESDAY_MORNING, date: SATURDAY }, TUESDAY_MORNING)).toEqual([
      `${TUESDAY} me night`,
      `${SATURDAY} me morning`,
    ]);
  });
});

describe('createHandOverChanges', () => {
  function handOverToDana(timeOff) {
    const data = someData({
      shifts: [TUESDAY_MORNING, aShiftOf(REST, TUESDAY, { employeeId: 'dana' })],
      timeOff,
    });
    return listShiftsAfter(data, createHandOverChanges(data, TUESDAY_MORNING, 'dana', countingIds()));
  }

  it('exchanges the shift with the recipient’s rest shift', () => {
    expect(handOverToDana([])).toEqual([`${TUESDAY} dana morning`, `${TUESDAY} me rest`]);
  });

  it('leaves a displaced shift with the employee on leave', () => {
    expect(handOverToDana([aTimeOff(TUESDAY)])).toEqual([`${TUESDAY} dana morning`, `${TUESDAY} me morning`]);
  });
});
