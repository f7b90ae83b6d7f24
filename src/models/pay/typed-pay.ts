import { monthOf, monthRange } from '../dates/date-range';
import { earlier, later, type IsoDate } from '../dates/iso-date';
import { stepPeriod } from '../dates/period';
import type { SpellNumber } from '../employees/typed-contract';
import { accepts, type NumberRule } from '../employees/typed-number';
import { compareCodes } from '../lists';
import { readDecimal } from '../typed-text';
import { HOURLY_RATE_BOUNDS, PREMIUM_BOUNDS, PREMIUMS, type Premium } from './pay-terms';
import type { PayTerms } from './pay-terms-schema';

export const RATE_RULE: NumberRule = { ...HOURLY_RATE_BOUNDS, read: readDecimal };

/** An empty premium is none. */
export const PREMIUM_RULE: NumberRule = {
  ...PREMIUM_BOUNDS,
  read: (text) => (text.trim() === '' ? 0 : readDecimal(text.replace(/%\s*$/, ''))),
};

type Percents<Value> = Record<`${Premium}Pct`, Value>;

export type TypedRate = { from: IsoDate; perHour: string };
export type TypedPay = Pick<PayTerms, 'nightFrom' | 'nightTo'> & Percents<string> & { rates: TypedRate[] };

function mapPercents<From, To>(percents: Percents<From>, convert: (percent: From) => To): Percents<To> {
  const entries = PREMIUMS.map((premium) => [`${premium}Pct`, convert(percents[`${premium}Pct`])]);
  return Object.fromEntries(entries) as Percents<To>;
}

export const toTypedPay = (terms: PayTerms, spell: SpellNumber): TypedPay => ({
  ...terms,
  ...mapPercents(terms, (percent) => (percent === 0 ? '' : spell(percent))),
  rates: terms.rates.map(({ from, perHour }) => ({ from, perHour: spell(perHour) })),
});

/** A first rate covers every shift so far. A raise starts next month, and so leaves the past alone. */
export function suggestedStart(
  rates: readonly TypedRate[],
  today: IsoDate,
  firstShift: IsoDate = today,
): IsoDate {
  const latest = rates.map(({ from }) => from).reduce(later, today);
  const date = rates.length === 0 ? earlier(today, firstShift) : stepPeriod(latest, 'month', 1);
  return monthRange(monthOf(date)).from;
}

export const repeatsStart = (rates: readonly TypedRate[], rate: TypedRate): boolean =>
  rates.find(({ from }) => from === rate.from) !== rate;

export const hasNightWindow = ({ nightFrom, nightTo }: TypedPay): boolean => nightFrom !== nightTo;

/** Nothing while a field is not valid. */
export function readTypedPay(typed: TypedPay): PayTerms | undefined {
  const isValid =
    hasNightWindow(typed) &&
    typed.rates.every((rate) => accepts(RATE_RULE, rate.perHour) && !repeatsStart(typed.rates, rate)) &&
    PREMIUMS.every((premium) => accepts(PREMIUM_RULE, typed[`${premium}Pct`]));
  if (!isValid) return undefined;
  return {
    ...typed,
    ...mapPercents(typed, PREMIUM_RULE.read),
    rates: typed.rates
      .map(({ from, perHour }) => ({ from, perHour: RATE_RULE.read(perHour) }))
      .sort((first, second) => compareCodes(first.from, second.from)),
  };
}
