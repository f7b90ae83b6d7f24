import { expect, it } from 'vitest';
import { groupByMonth } from '@/models/shifts/shift-months';
import { aShift, MORNING, REST } from '../../../test/builders';
import { linkCustomShifts } from './link-custom-shifts';

it('assigns the template to a custom shift with its times and keeps the break', () => {
  const shift = aShift({ start: '06:00', end: '14:00', breakMin: 30 });
  expect(linkCustomShifts(groupByMonth([shift]), MORNING)).toEqual({
    add: [{ ...shift, templateId: MORNING.id }],
    remove: [shift],
    templates: [MORNING],
  });
});

it.each([
  ['a shift with another end', { start: '06:00', end: '15:00' }, MORNING],
  ['a shift of another template', { start: '06:00', end: '14:00', templateId: 'bar' }, MORNING],
  ['a 24-hour shift for a rest template', { start: '00:00', end: '00:00' }, REST],
])('ignores %s', (_, fields, template) => {
  expect(linkCustomShifts(groupByMonth([aShift(fields)]), template).add).toEqual([]);
});
