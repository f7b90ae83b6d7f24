import { sumBy } from '@/models/lists';
import type { RosterWeek, WeekRow } from '../roster-weeks';
import { HEIGHTS } from './page-style';

/** A week, or as many of its rows as fit one page. */
export type WeekPart = { whole: RosterWeek; rows: WeekRow[] };

export type WeekPage = { parts: WeekPart[]; badgeHeight: number };

const ROOMY_BADGE = 28;
const LARGEST_BADGE = 54;
const TABLE_FRAME = HEIGHTS.dayHead + HEIGHTS.line + HEIGHTS.tableGap;

/** A row is as high as its fullest day. */
export const badgesHigh = ({ days }: WeekRow): number =>
  Math.max(1, ...days.map((entries) => entries.length));

/** Keeps the order, and starts a new group where the next item would pass the limit. */
export function packed<Item>(
  items: readonly Item[],
  sizeOf: (item: Item) => number,
  limit: number,
): Item[][] {
  const groups: Item[][] = [];
  let filled = Infinity;
  for (const item of items) {
    if (filled + sizeOf(item) > limit) {
      groups.push([]);
      filled = 0;
    }
    groups.at(-1)?.push(item);
    filled += sizeOf(item);
  }
  return groups;
}

/** Splits evenly, so that no page is left with a row or two. */
function partsOf(whole: RosterWeek, pageHeight: number): WeekPart[] {
  const most = Math.floor((pageHeight - TABLE_FRAME) / HEIGHTS.smallestBadge);
  const pages = packed(whole.rows, badgesHigh, most).length;
  let limit = Math.min(most, Math.ceil(sumBy(whole.rows, badgesHigh) / pages));
  while (packed(whole.rows, badgesHigh, limit).length > pages) limit++;
  return packed(whole.rows, badgesHigh, limit).map((rows) => ({ whole, rows }));
}

/**
 * Small teams get several weeks on a page, and large ones several pages for a week. The breaks are made here
 * because not every web view repeats a table's head or keeps a row whole.
 */
export function paginate(weeks: readonly RosterWeek[], pageHeight: number): WeekPage[] {
  const badgesIn = ({ rows }: WeekPart): number => sumBy(rows, badgesHigh);
  const parts = weeks.flatMap((week) => partsOf(week, pageHeight));
  const pages = packed(parts, (part) => TABLE_FRAME + badgesIn(part) * ROOMY_BADGE, pageHeight);
  return pages.map((onPage) => {
    const fitting = (pageHeight - onPage.length * TABLE_FRAME) / sumBy(onPage, badgesIn);
    return { parts: onPage, badgeHeight: Math.max(HEIGHTS.smallestBadge, Math.min(LARGEST_BADGE, fitting)) };
  });
}
