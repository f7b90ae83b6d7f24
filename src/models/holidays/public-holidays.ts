import type { Language } from '@/content/languages';
import type { NewId } from '../changes/change-set';
import type { IsoDate } from '../dates/iso-date';
import { compareCodes } from '../lists';
import { isHoliday } from './holiday';
import type { Holiday } from './holiday-schema';
import generated from './public-holidays.generated.json';

export type Translated = Record<Language, string>;

/** What `npm run generate:holidays` writes. Numbers are positions in its lists. */
export type HolidayTable = {
  credit: string;
  lastYear: number;
  names: Translated[];
  /** `MM-DD` for a holiday that never moves, and otherwise every date. */
  schedules: (string | IsoDate[])[];
  holidays: { series: { name: number; schedule: number }[]; optional?: boolean }[];
  countries: {
    code: string;
    names: Translated;
    holidays: number[];
    regions: { code: string; name: string; holidays: number[] }[];
  }[];
};

/** An empty region means the whole country. */
export type Place = { country: string; region: string };

type Series = { names: Translated; dates: [IsoDate, ...IsoDate[]]; isFixed: boolean };

export type PublicHoliday = Series & {
  id: number;
  /** The weekdays that are off in the years when it falls on a weekend. */
  substitutes: Series[];
  /** A day off only in some towns or trades. */
  optional: boolean;
};

const TABLE: HolidayTable = generated;

export const { countries: COUNTRIES, lastYear: LAST_LISTED_YEAR } = TABLE;

const HOMELANDS: Translated = { en: 'GB', it: 'IT', de: 'DE', es: 'ES', fr: 'FR' };

/** The United Kingdom's nations keep different bank holidays, so no list fits all of it. */
export const needsRegion = (country: string): boolean => country === 'GB';

export const placeIn = (country: string): Place => ({ country, region: needsRegion(country) ? 'ENG' : '' });

export function likelyPlace(deviceRegion: string | undefined, language: Language): Place {
  return placeIn(COUNTRIES.find(({ code }) => code === deviceRegion)?.code ?? HOMELANDS[language]);
}

function datesFrom(schedule: string | IsoDate[], year: number): IsoDate[] {
  if (typeof schedule !== 'string') return schedule.filter((date) => date >= String(year));
  const length = Math.max(1, LAST_LISTED_YEAR - year + 1);
  return Array.from({ length }, (_, offset) => `${year + offset}-${schedule}`);
}

function seriesFrom(entry: { name: number; schedule: number }, year: number): Series[] {
  const [names, schedule = []] = [TABLE.names[entry.name], TABLE.schedules[entry.schedule]];
  const [first, ...later] = datesFrom(schedule, year);
  return names && first ? [{ names, dates: [first, ...later], isFixed: typeof schedule === 'string' }] : [];
}

/** The place's holidays from the start of the year on, ordered by their first date. */
export function publicHolidaysOf(place: Place, year: number): PublicHoliday[] {
  const country = COUNTRIES.find(({ code }) => code === place.country);
  const area = country?.regions.find(({ code }) => code === place.region) ?? country;
  return (area?.holidays ?? [])
    .flatMap((id) => {
      const { series = [], optional = false } = TABLE.holidays[id] ?? {};
      const [own, ...substitutes] = series.flatMap((entry) => seriesFrom(entry, year));
      return own ? { ...own, id, substitutes, optional } : [];
    })
    .sort((first, second) => compareCodes(first.dates[0], second.dates[0]));
}

/** A date that is a holiday already, under any name, is never added again. */
const missingDates = (existing: readonly Holiday[], { dates }: Series): IsoDate[] =>
  dates.filter((date) => !isHoliday(existing, date));

const withSubstitutes = (holiday: PublicHoliday): Series[] => [holiday, ...holiday.substitutes];

export const isMissing = (existing: readonly Holiday[], holiday: PublicHoliday): boolean =>
  withSubstitutes(holiday).some((series) => missingDates(existing, series).length > 0);

/** One recurring holiday where the date never moves, and otherwise one for each year. */
export function holidaysToAdd(
  existing: readonly Holiday[],
  chosen: readonly PublicHoliday[],
  language: Language,
  newId: NewId,
): Holiday[] {
  return chosen.flatMap(withSubstitutes).flatMap((series) => {
    const dates = missingDates(existing, series);
    const recurring = series.isFixed && dates.length === series.dates.length;
    return (recurring ? dates.slice(0, 1) : dates).map((date) => ({
      id: newId(),
      name: series.names[language],
      date,
      recurring,
    }));
  });
}
