import { translationsFor } from '@/content/translator';
import { everyonesRoster } from '@/formats/export/roster';
import { createFormatters } from '@/models/locale/formatters';
import {
  aHoliday,
  anEmployee,
  aShift,
  aShiftOf,
  aTemplate,
  aTimeOff,
  ME,
  MORNING,
  NIGHT,
  REST,
  someData,
} from './builders';

export const SEPTEMBER = { from: '2026-09-01', to: '2026-09-30' };
export const DANA = anEmployee({ id: 'dana', name: 'Dana' });

export const AWKWARD_TEXTS = [
  '=1+1',
  '+1',
  '-1',
  '@x',
  "'=1",
  '<b>&amp;',
  'a "b", c; d\\n',
  'two\nlines',
  '🌙 Zoë',
];

/** The app's words and formats for a tag such as `en-GB` or `de`. */
export async function wordingFor(tag, { hour12 = false } = {}) {
  const language = tag.slice(0, 2);
  return {
    t: await translationsFor(language),
    format: createFormatters({ language, tag, hour12, currency: 'EUR' }),
  };
}

/** In September "Me" works 17.5 h in two shifts, and Dana 24 h in one. Sick leave displaces her second. */
export const septemberTeam = (changes = {}) =>
  someData({
    employees: [ME, DANA],
    holidays: [aHoliday('2026-09-15', { name: 'Town fair' })],
    timeOff: [aTimeOff('2026-09-08', '2026-09-09', { employeeId: DANA.id, type: 'sick', note: 'Flu' })],
    shifts: [
      aShiftOf(MORNING, '2026-08-31'),
      aShiftOf(NIGHT, '2026-09-02', { breakMin: 30, note: 'Bring keys' }),
      aShiftOf(REST, '2026-09-03'),
      aShift({ date: '2026-09-06', start: '08:00', end: '18:00' }),
      aShift({ date: '2026-09-02', start: '07:00', end: '07:00', employeeId: DANA.id }),
      aShiftOf(MORNING, '2026-09-08', { employeeId: DANA.id }),
    ],
    ...changes,
    settings: { teamMode: true, ...changes.settings },
  });

export const septemberRoster = (changes) => everyonesRoster(septemberTeam(changes), SEPTEMBER);

/** The text is a person's, a template's and a holiday's name, and the one shift's note. */
export function rosterSaying(text) {
  const template = aTemplate({ name: text });
  return septemberRoster({
    employees: [{ ...ME, name: text }, DANA],
    templates: [template],
    holidays: [aHoliday('2026-09-02', { name: text })],
    shifts: [aShiftOf(template, '2026-09-02', { note: text })],
  });
}
