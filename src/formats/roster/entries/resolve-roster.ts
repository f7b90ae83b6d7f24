import { rangeAround } from '@/models/dates/date-range';
import { isIsoDate, type IsoDate } from '@/models/dates/iso-date';
import type { FileRoster } from '@/models/importing/file-roster';
import type { Layout } from '../layout/layout';
import { buildEntries } from './build-entries';
import { getCodeHints, splitCombinedCodes } from './codes';
import { getHourCycleQuestion } from './hour-cycle';
import type { Answers, Questions } from './questions';
import { resolveDates } from './resolve-dates';

/** While a question has no `value`, the roster's dates are provisional. */
export type ResolvedRoster = { roster: FileRoster; questions: Questions };

export function resolveRoster(layout: Layout, answers: Answers, today: IsoDate): ResolvedRoster {
  const { resolvedDates, questions } = resolveDates(layout, answers, today);
  const hourCycle = getHourCycleQuestion(layout.entries, answers.hourCycle);
  const built = buildEntries(layout, resolvedDates, hourCycle?.value ?? 'h24');
  const entries = splitCombinedCodes(built.entries);

  // An empty day in a grid means "no shift", so it belongs to the range that Replace clears.
  const coveredDates = new Set(layout.isGrid ? resolvedDates.values() : []);
  for (const { date } of entries) coveredDates.add(date);
  return {
    questions: { ...questions, hourCycle },
    roster: {
      entries,
      people: [...new Set(entries.map(({ person }) => person))],
      range: rangeAround([...coveredDates].filter(isIsoDate)),
      skipped: layout.skipped
        .concat(built.skipped)
        .sort((first, second) => first.rowNumber - second.rowNumber),
      hints: getCodeHints(entries, layout.legend),
    },
  };
}
