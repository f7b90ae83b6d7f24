import { minuteOfDay, toClockTime, type ClockTime } from '../dates/clock-time';
import { monthOf, type DateRange } from '../dates/date-range';
import { addDays, dayOfMonth, toIsoDate, yearOf, type IsoDate, type Weekday } from '../dates/iso-date';
import { perKey } from '../lists';
import type { Times } from '../shifts/shift-time';
import type { Locale } from './locale';

const DATE_STYLES = {
  /** Thursday 7 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday 7 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Thu 7 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  shortWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 7 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const A_SUNDAY = '2023-12-31';

export type Formatters = {
  locale: Locale;
  /** As it stands inside a sentence. Use `capitalised` for a title. */
  date: (date: IsoDate, style: DateStyle) => string;
  /** 4 – 10 January. Names the year when the range is not within `plainYear`. */
  range: (range: DateRange, plainYear?: number) => string;
  weekday: (weekday: Weekday, style?: 'weekday' | 'weekdayShort') => string;
  time: (time: ClockTime) => string;
  /** For a grid cell: 06:00, or 6am. */
  cellTime: (time: ClockTime) => string;
  times: (times: Times) => string;
  /** 7 Jan 2027, 18:48 */
  moment: (instant: Date) => string;
  /** At most two decimals. */
  number: (value: number) => string;
  /** As a text field starts out: no thousands separator. */
  typedNumber: (value: number) => string;
  /** 7.5 h */
  hours: (minutes: number) => string;
  /** +12 h, −2 h */
  signedHours: (minutes: number) => string;
  /** 3 h 12 min */
  duration: (minutes: number) => string;
  money: (amount: number) => string;
};

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the parts of a caption and skips those that are missing. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

function twelveHourParts(time: ClockTime): [hour: number, minute: string, half: string] {
  const hour = Math.floor(minuteOfDay(time) / 60);
  return [hour % 12 || 12, time.slice(3), hour < 12 ? 'AM' : 'PM'];
}

export function createFormatters(locale: Locale): Formatters {
  // Intl objects are slow, so they are kept. A fixed zone keeps them right when the phone travels.
  const dateFormat = perKey((style: DateStyle) => {
    const format = new Intl.DateTimeFormat(locale.tag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return perKey((date: IsoDate) => format.format(new Date(`${date}T12:00:00Z`)));
  });
  const numberStyles = {
    plain: { maximumFractionDigits: 2 },
    typed: { maximumFractionDigits: 4, useGrouping: false },
    money: { style: 'currency', currency: locale.currency },
  } satisfies Record<string, Intl.NumberFormatOptions>;
  const numberFormat = perKey(
    (style: keyof typeof numberStyles) => new Intl.NumberFormat(locale.tag, numberStyles[style]),
  );

  const date: Formatters['date'] = (day, style) => dateFormat(style)(day);
  const number = (value: number): string =>
    numberFormat('plain')
      .format(Math.abs(value) < 0.005 ? 0 : value)
      .replace('-', '−');
  const hours = perKey((minutes: number) => `${number(minutes / 60)} h`);

  function time(clockTime: ClockTime): string {
    if (!locale.hour12) return clockTime;
    const [hour, minute, half] = twelveHourParts(clockTime);
    return `${hour}:${minute} ${half}`;
  }

  return {
    locale,
    date,
    number,
    hours,
    time,
    range({ from, to }, plainYear) {
      const needsYear = yearOf(from) !== plainYear || yearOf(to) !== plainYear;
      if (monthOf(from) !== monthOf(to)) {
        const start = date(from, yearOf(from) === yearOf(to) ? 'dayMonthShort' : 'withYear');
        return `${start} – ${date(to, needsYear ? 'withYear' : 'dayMonthShort')}`;
      }
      const last = date(to, needsYear ? 'withYear' : 'dayMonth');
      return from === to ? last : last.replace(/\b\d\d?\b(\.?)/, `${dayOfMonth(from)}$1 – $&`);
    },
    weekday: (weekday, style = 'weekday') =>
      capitalised(date(addDays(A_SUNDAY, weekday), style)).replace('.', ''),
    cellTime(clockTime) {
      if (!locale.hour12) return clockTime;
      const [hour, minute, half] = twelveHourParts(clockTime);
      return (minute === '00' ? `${hour}${half}` : `${hour}:${minute}${half[0]}`).toLowerCase();
    },
    times: ({ start, end }) => `${time(start)} – ${time(end)}`,
    moment: (instant) => `${date(toIsoDate(instant), 'withYear')}, ${time(toClockTime(instant))}`,
    typedNumber: (value) => numberFormat('typed').format(value),
    signedHours: (minutes) => (Math.round(minutes) > 0 ? '+' : '') + hours(minutes),
    duration(minutes) {
      const [whole, rest] = [Math.floor(minutes / 60), minutes % 60];
      return [whole > 0 && `${whole} h`, (rest > 0 || whole === 0) && `${rest} min`]
        .filter(Boolean)
        .join(' ');
    },
    money: (amount) => numberFormat('money').format(amount),
  };
}
