import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { randomPlans } from '../../../test/random-plans';
import { inEveryTimeZone } from '../../../test/time-zones';
import { datesIn, dayRange, monthRange, monthsIn, yearRange } from '../dates/date-range';
import { addDays, daysBetween } from '../dates/iso-date';
import { sumBy } from '../lists';

/** Fresh modules, because dates are cached and would hide a dependence on the time zone. */
async function loadFigures() {
  vi.resetModules();
  const { periodFigures } = await import('./period-figures');
  const { computeWorkloads } = await import('./workload');
  const { estimatePay } = await import('../pay/estimate-pay');
  return (data, range) => {
    const figures = periodFigures(data, range, data.employees);
    const team = computeWorkloads(data, figures);
    const { lines } = estimatePay(figures, data.holidays).total;
    return Object.fromEntries([
      ...Object.entries(figures.total),
      ...['target', 'deviation', 'nights', 'weekends', 'holidays'].map((name) => [
        name,
        sumBy(team, (person) => person[name]),
      ]),
      ...Object.entries(lines).map(([category, { ratedMinutes }]) => [category, ratedMinutes]),
    ]);
  };
}

const allFigures = await loadFigures();

function expectPartsToAddUp(data, whole, parts) {
  const ofParts = parts.map((part) => allFigures(data, part));
  for (const [name, value] of Object.entries(allFigures(data, whole))) {
    expect(
      sumBy(ofParts, (figures) => figures[name]),
      name,
    ).toBeCloseTo(value, 6);
  }
}

it('adds days up to the month', () => {
  const month = monthRange('2026-09');
  fc.assert(
    fc.property(randomPlans('2026-08-24', 42), (data) =>
      expectPartsToAddUp(data, month, datesIn(month).map(dayRange)),
    ),
  );
});

it.each(['2025-12-20', '2026-11-20'])('adds months up to the year, for plans from %s', (first) => {
  const year = yearRange(2026);
  fc.assert(
    fc.property(randomPlans(first, 50), (data) =>
      expectPartsToAddUp(data, year, monthsIn(year).map(monthRange)),
    ),
    { numRuns: 50 },
  );
});

it('changes no figure when leave is split in two', () => {
  const range = { from: '2026-12-23', to: '2027-01-31' };
  fc.assert(
    fc.property(randomPlans('2026-12-21', 20), fc.nat(), (data, cut) => {
      const timeOff = data.timeOff.flatMap((request) => {
        const gaps = daysBetween(request.startDate, request.endDate);
        if (gaps === 0) return request;
        const endDate = addDays(request.startDate, cut % gaps);
        return [
          { ...request, id: `${request.id}-rest`, startDate: addDays(endDate, 1) },
          { ...request, endDate },
        ];
      });
      expect(allFigures({ ...data, timeOff }, range)).toEqual(allFigures(data, range));
    }),
  );
});

// The clocks change in each of the zones during these weeks.
const AUTUMN = { from: '2026-09-20', to: '2026-11-08' };
const plans = fc.sample(randomPlans(AUTUMN.from, 45), 40);
const expected = plans.map((data) => allFigures(data, AUTUMN));

inEveryTimeZone(() => {
  it('gives the same figures', async () => {
    const figuresHere = await loadFigures();
    expect(plans.map((data) => figuresHere(data, AUTUMN))).toEqual(expected);
  });
});
