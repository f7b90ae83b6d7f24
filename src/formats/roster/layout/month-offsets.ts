import { groupBy } from '@/models/lists';
import { findMaxBy } from '../scoring';
import type { PartialDate } from '../values/parse-date';
import type { TitlePeriod } from '../values/parse-title';

type TitledDates = { dates: PartialDate[]; title: TitlePeriod };
type Section = { title: TitlePeriod; monthOffset: number; headers: PartialDate[][] };

/** A drop from 28 to 1 starts a new month. A drop from 7 to 1 repeats the same week. */
const MIN_MONTH_END_DROP = 20;

/**
 * Returns the `monthOffset` of each day number in a sequence. Offset 0 is the title's month: the month with the most
 * days, or the first month if the title names several.
 */
export function getMonthOffsets(dates: readonly (PartialDate | null)[], title: TitlePeriod = {}): number[] {
  let offset = 0;
  let previousDay = 0;
  const offsets = dates.map((date) => {
    const day = date?.day ?? previousDay;
    if (previousDay - day >= MIN_MONTH_END_DROP) offset++;
    previousDay = day;
    return offset;
  });
  if (title.hasSeveralMonths) return offsets;
  const groups = groupBy(
    offsets.filter((_, index) => dates[index]),
    Number,
  );
  const titleOffset = findMaxBy(groups.values(), (group) => group.length)?.[0] ?? 0;
  return offsets.map((value) => value - titleOffset);
}

function countMonthsBetween(first: TitlePeriod, second: TitlePeriod): number {
  if (!first.month || !second.month) return 0;
  const months = second.month - first.month;
  if (first.year && second.year) return (second.year - first.year) * 12 + months;
  // Without years, take the shorter distance: -6 to 5.
  return ((months + 18) % 12) - 6;
}

/** Groups consecutive headers. A title with a different month starts a new section. */
function groupIntoSections(headers: readonly TitledDates[]): Section[] {
  const sections: Section[] = [];
  for (const { dates, title } of headers) {
    const current = sections.at(-1);
    const monthCount = current ? countMonthsBetween(current.title, title) : 0;
    if (current && monthCount === 0) current.headers.push(dates);
    else sections.push({ title, monthOffset: (current?.monthOffset ?? 0) + monthCount, headers: [dates] });
  }
  return sections;
}

const getHeaderKey = (dates: readonly PartialDate[]): string =>
  dates.map(({ day, weekdays }) => `${day} ${weekdays}`).join();

/** Identical headers in a section repeat the same dates. Other headers continue the previous one. */
function addSectionOffsets({ title, monthOffset, headers }: Section): PartialDate[][] {
  const datesByKey = new Map(headers.map((dates) => [getHeaderKey(dates), dates]));
  const offsets = getMonthOffsets([...datesByKey.values()].flat(), title);
  let index = 0;
  for (const [key, dates] of datesByKey)
    datesByKey.set(
      key,
      dates.map((date) => ({ ...date, monthOffset: monthOffset + (offsets[index++] ?? 0) })),
    );
  return headers.map((dates) => datesByKey.get(getHeaderKey(dates)) ?? []);
}

/** Sets `monthOffset` on the day numbers of stacked grid headers. */
export const addMonthOffsets = (headers: readonly TitledDates[]): PartialDate[][] =>
  groupIntoSections(headers).flatMap(addSectionOffsets);
