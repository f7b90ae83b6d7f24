import * as v from 'valibot';
import { expect, it } from 'vitest';
import { LANGUAGES } from '@/content/languages';
import { aHoliday, countingIds } from '../../../test/builders';
import { holidaysOn } from './holiday';
import { holidaysOfYear, isHolidayName } from './holiday-list';
import { holidaySchema } from './holiday-schema';
import { COUNTRIES, holidaysToAdd, likelyPlace, publicHolidaysOf } from './public-holidays';

function add(country, region = '', { existing = [], language = 'en' } = {}) {
  const ticked = publicHolidaysOf({ country, region }, 2026).filter(({ optional }) => !optional);
  return holidaysToAdd(existing, ticked, language, countingIds());
}

const namesOn = (holidays, date) => holidaysOn(holidays, date).map(({ name }) => name);

it('gives England’s bank holidays with their substitute days', () => {
  expect(
    holidaysOfYear(add('GB', 'ENG'), 2027)
      .map(({ date }) => date.slice(5))
      .join(' '),
  ).toBe('01-01 03-26 03-29 05-03 05-31 08-30 12-25 12-26 12-27 12-28');
});

it('adds a fixed date once and a moving one for each year, in the user’s language', () => {
  const holidays = add('DE', 'BY', { language: 'de' });
  expect(holidays.filter(({ name }) => name === 'Neujahr')).toMatchObject([
    { date: '2026-01-01', recurring: true },
  ]);
  expect(['2026-04-06', '2040-04-02'].flatMap((date) => namesOn(holidays, date))).toEqual([
    'Ostermontag',
    'Ostermontag',
  ]);
});

it.each([
  ['US', 'en', '2026-09-07', 'Labor Day'],
  ['US', 'en', '2030-11-28', 'Thanksgiving Day'],
  ['IE', 'en', '2029-03-17', 'St. Patrick’s Day'],
  ['CH', 'de', '2027-08-01', 'Bundesfeiertag'],
  ['MX', 'es', '2027-09-16', 'Día de la Independencia'],
  ['FR', 'it', '2027-01-01', 'Capodanno'],
])('names a holiday of %s in %s on %s', (country, language, date, name) => {
  expect(namesOn(add(country, '', { language }), date)).toEqual([name]);
});

it('tells regions apart, and offers what only some towns keep as optional', () => {
  expect(namesOn(add('DE', 'BY'), '2027-01-06')).toEqual(['Epiphany']);
  expect(namesOn(add('DE', 'BE'), '2027-01-06')).toEqual([]);
  const bavaria = publicHolidaysOf({ country: 'DE', region: 'BY' }, 2026);
  expect(bavaria.filter(({ dates }) => dates[0] === '2026-08-15')).toMatchObject([{ optional: true }]);
});

it('adds nothing on a second go, even in another language', () => {
  expect(add('IT', '', { existing: add('IT'), language: 'it' })).toEqual([]);
});

it('keeps a holiday that the user typed, and still fills the other years', () => {
  const existing = [aHoliday('2026-12-25', { name: 'Xmas' })];
  const holidays = [...existing, ...add('FR', '', { existing })];
  expect(['2026-12-25', '2027-12-25'].map((date) => namesOn(holidays, date))).toEqual([
    ['Xmas'],
    ['Christmas Day'],
  ]);
});

it('makes valid holidays for every country and region', () => {
  expect(COUNTRIES.map(({ code }) => code).join(' ')).toBe('US GB IE CA AU DE AT CH IT ES FR BE MX');
  for (const { code: country, regions } of COUNTRIES) {
    for (const region of ['', ...regions.map(({ code }) => code)]) {
      const offered = publicHolidaysOf({ country, region }, 2026);
      const names = offered.flatMap((holiday) => LANGUAGES.map((language) => holiday.names[language]));
      expect(offered.length).toBeGreaterThanOrEqual(5);
      expect(names.filter((name) => !isHolidayName(name))).toEqual([]);
      expect(add(country, region).filter((holiday) => !v.is(holidaySchema, holiday))).toEqual([]);
    }
  }
});

it('starts from the device’s country, or else the language’s', () => {
  expect(likelyPlace('AT', 'de')).toEqual({ country: 'AT', region: '' });
  expect(likelyPlace('NZ', 'en')).toEqual({ country: 'GB', region: 'ENG' });
});
