import { writeFileSync } from 'node:fs';
import Holidays, { type HolidaysTypes } from 'date-holidays';
import { LANGUAGES, type Language } from '@/content/languages';
import type { HolidayTable, Translated } from '@/models/holidays/public-holidays';
import { groupBy } from '@/models/lists';
import { capitalised } from '@/models/locale/formatters';

const TARGET = 'src/models/holidays/public-holidays.generated.json';
const CREDIT =
  'Adapted from date-holidays (https://github.com/commenthol/date-holidays) by commenthol and contributors, who draw on Wikipedia. Licensed under CC BY-SA 4.0 (https://creativecommons.org/licenses/by-sa/4.0/).';

const COUNTRIES = ['US', 'GB', 'IE', 'CA', 'AU', 'DE', 'AT', 'CH', 'IT', 'ES', 'FR', 'BE', 'MX'];
const [FIRST_YEAR, LAST_YEAR] = [2024, 2040];
const YEARS = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, offset) => FIRST_YEAR + offset);

type Place = HolidaysTypes.Country;
type Found = { names: Translated; dates: string[]; optional: boolean };

const translated = (nameIn: (language: Language) => string | undefined): Translated =>
  Object.fromEntries(LANGUAGES.map((language) => [language, nameIn(language)])) as Translated;

/** Keeps each distinct value once, and gives its position. */
function pool<Value>(): { values: Value[]; indexOf: (value: Value) => number } {
  const values: Value[] = [];
  const indexes: Record<string, number> = {};
  return { values, indexOf: (value) => (indexes[JSON.stringify(value)] ??= values.push(value) - 1) };
}

function daysAt(place: Place, language: Language): HolidaysTypes.Holiday[] {
  const calendar = new Holidays(place);
  const local = calendar.getLanguages();
  // The local spelling first ("Labor Day" in the US), and the local name where there is no translation.
  calendar.setLanguages([...local.filter((tag) => tag.startsWith(language)), language, ...local]);
  const days = YEARS.flatMap((year) => calendar.getHolidays(year));
  return days.map((day) => ({ ...day, name: capitalised(day.name) }));
}

function holidaysAt(place: Place): Found[] {
  const lists = new Map(LANGUAGES.map((language) => [language, daysAt(place, language)]));
  const daysOff = (lists.get('en') ?? [])
    .map((day, index) => ({ ...day, names: translated((language) => lists.get(language)?.[index]?.name) }))
    .filter(({ type }) => ['public', 'bank', 'optional'].includes(type));
  return [...groupBy(daysOff, ({ name, type }) => `${name} ${type}`).values()].flatMap((days) => {
    // The app's holidays take the whole day, so those that start in the afternoon are left out.
    if (!days[0] || days.some(({ date }) => date.slice(11, 16) !== '00:00')) return [];
    const dates = [...new Set(days.map(({ date }) => date.slice(0, 10)))];
    return { names: days[0].names, dates, optional: days[0].type !== 'public' };
  });
}

/** What only some of a region's towns keep, such as Assumption Day in Bavaria, is added as optional. */
function holidaysInRegion(country: string, state: string): Found[] {
  const found = holidaysAt({ country, state });
  for (const region of Object.keys(new Holidays().getRegions(country, state) ?? {})) {
    for (const local of holidaysAt({ country, state, region })) {
      if (!found.some(({ names }) => names.en === local.names.en)) found.push({ ...local, optional: true });
    }
  }
  return found;
}

const names = pool<Translated>();
const schedules = pool<HolidayTable['schedules'][number]>();
const holidays = pool<HolidayTable['holidays'][number]>();

function packSeries({ dates, ...holiday }: Found): { name: number; schedule: number } {
  const [monthDay, ...others] = new Set(dates.map((date) => date.slice(5)));
  const isFixed = monthDay !== undefined && others.length === 0 && dates.length === YEARS.length;
  return { name: names.indexOf(holiday.names), schedule: schedules.indexOf(isFixed ? monthDay : dates) };
}

const standsInFor = (substitute: Found, holiday: Found): boolean =>
  substitute.names.en === `${holiday.names.en} (substitute day)` && substitute.optional === holiday.optional;

function pack(found: Found[]): number[] {
  return found
    .filter((holiday) => !found.some((other) => standsInFor(holiday, other)))
    .map((holiday) =>
      holidays.indexOf({
        series: [holiday, ...found.filter((other) => standsInFor(other, holiday))].map(packSeries),
        ...(holiday.optional && { optional: true }),
      }),
    );
}

const countries = COUNTRIES.map((country) => ({
  code: country,
  names: translated((language) => new Intl.DisplayNames(language, { type: 'region' }).of(country)),
  holidays: pack(holidaysAt({ country })),
  regions: Object.entries(new Holidays(country).getStates(country) ?? {}).map(([code, name]) => ({
    code,
    // Without the words that all of a country's regions share, the list sorts by what users look for.
    name: name.replace(/^(Kanton|Canton( d[eu])?|Hansestadt|Land|Département( et région d'outre-mer)?) /, ''),
    holidays: pack(holidaysInRegion(country, code)),
  })),
}));

const table: HolidayTable = {
  credit: CREDIT,
  lastYear: LAST_YEAR,
  names: names.values,
  schedules: schedules.values,
  holidays: holidays.values,
  countries,
};

writeFileSync(TARGET, `${JSON.stringify(table)}\n`);
console.log(TARGET);
