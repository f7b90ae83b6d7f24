import { expect, it } from 'vitest';
import { aShiftOf, MORNING, NIGHT, REST, someData } from '../../../test/builders';
import { inEveryTimeZone } from '../../../test/time-zones';
import { findBrokenLink } from '../document-links';
import { fromDocument, toDocument } from '../planner-data';
import { allShifts } from '../shifts/shift-months';
import { findTemplateByName, isTemplateName } from './template';
import { deleteTemplate, retimeFutureShifts } from './template-changes';

inEveryTimeZone(() => {
  it('retimes only the future shifts that still have the old times', () => {
    const { shifts } = someData({
      shifts: [
        aShiftOf(MORNING, '2026-09-01'),
        aShiftOf(MORNING, '2026-09-02'),
        aShiftOf(MORNING, '2026-09-03', { note: 'Keys' }),
        aShiftOf(MORNING, '2026-09-04', { end: '15:00' }),
      ],
    });
    const { add } = retimeFutureShifts(
      shifts,
      MORNING,
      { ...MORNING, start: '07:00' },
      new Date(2026, 8, 2, 9),
    );
    expect(add).toMatchObject([{ date: '2026-09-03', start: '07:00', end: '14:00', note: 'Keys' }]);
  });
});

const planned = someData({
  shifts: [aShiftOf(REST, '2026-09-05'), aShiftOf(NIGHT, '2026-09-06')],
  patterns: [{ id: 'week', name: 'Week', days: ['night', 'rest', null, null, null, null, null] }],
  rotations: [{ id: 'cycle', name: 'Cycle', days: ['night', 'rest'], followers: [] }],
});

it('keeps a rest shift a rest shift when its template goes, and clears the template from patterns', () => {
  const after = deleteTemplate(planned, { templateId: 'rest', keepShifts: true });
  expect(allShifts(after.shifts).find(({ templateId }) => !templateId)).toMatchObject({
    date: '2026-09-05',
    isRest: true,
  });
  expect(after.patterns[0].days.slice(0, 2)).toEqual(['night', null]);
  expect(findBrokenLink(toDocument(after))).toBeUndefined();
});

it('deletes the shifts too when asked', () => {
  const after = deleteTemplate(planned, { templateId: 'night', keepShifts: false });
  expect(allShifts(after.shifts).map(({ date }) => date)).toEqual(['2026-09-05']);
});

it("takes a shift's missing rest flag from its template", () => {
  const document = toDocument(planned);
  const read = fromDocument({ ...document, shifts: document.shifts.map(({ isRest: _, ...shift }) => shift) });
  expect(allShifts(read.shifts).map(({ isRest }) => isRest)).toEqual([true, false]);
});

it('takes names of 1 to 30 characters, and matches them loosely', () => {
  expect([' ', 'N', '🌙'.repeat(30), 'N'.repeat(31)].map(isTemplateName)).toEqual([false, true, true, false]);
  expect(findTemplateByName([MORNING, NIGHT], ' nIGHT ')).toBe(NIGHT);
});
