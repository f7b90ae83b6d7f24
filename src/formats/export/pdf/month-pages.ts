import {
  datesIn,
  includesDate,
  intersection,
  monthRange,
  monthsIn,
  weekdaysFrom,
  weekNumber,
  weeksIn,
  type DateRange,
  type IsoMonth,
} from '@/models/dates/date-range';
import { dayOfMonth, type IsoDate } from '@/models/dates/iso-date';
import { capitalised, dotted } from '@/models/locale/formatters';
import type { ReportProgress } from '../../progress';
import { dayEntries } from '../day-entries';
import { inSteps } from '../in-steps';
import { buildRoster, isEmptyRoster, isOwnRoster, minutesOf } from '../roster';
import { getOwnerName, rosterTotals } from '../roster-wording';
import { badge, badgeSize } from './badges';
import { markup, type Markup } from './html';
import { bodySize, dayClass, holidayNames, page, type PrintContext } from './page';
import { HEIGHTS } from './page-style';

const WEEK_WIDTH = 44;
const SUM_WIDTH = 50;
const BADGE_HEIGHT_FOR_NOTE = 42;

function monthPage(context: PrintContext, month: IsoMonth): Markup[] {
  const { wording } = context;
  const { t, format } = wording;
  const { data, range, employees } = context.roster;
  const whole = monthRange(month);
  const shown = intersection(whole, range) ?? whole;
  const roster = buildRoster(data, shown, employees);
  if (isEmptyRoster(roster)) return [];

  const entriesOn = dayEntries(wording, roster);
  const weeks = weeksIn(whole, data.settings.weekStart);
  const { width, height } = bodySize(context);
  const dayWidth = (width - WEEK_WIDTH - SUM_WIDTH) / 7;
  const rowHeight = Math.floor((height - HEIGHTS.dayHead - HEIGHTS.tableGap) / weeks.length);

  function dayCell(date: IsoDate): Markup {
    const entries = entriesOn(date);
    const badgeHeight = Math.max(HEIGHTS.smallestBadge, (rowHeight - HEIGHTS.line) / (entries.length || 1));
    const showsNotes = isOwnRoster(roster) && badgeHeight >= BADGE_HEIGHT_FOR_NOTE;
    return markup`<td class="${dayClass(context, date, shown)}" style="${badgeSize(wording, dayWidth, badgeHeight)}">
      <div class="date">${dayOfMonth(date)}<small>${includesDate(shown, date) && holidayNames(context, date)}</small></div>
      ${entries.map((entry) => badge(context, entry, showsNotes ? entry.note : undefined))}
    </td>`;
  }

  const weekRow = (week: DateRange): Markup => {
    const minutes = minutesOf(datesIn(week).flatMap(entriesOn));
    return markup`<tr style="height: ${rowHeight}pt">
      <th class="lead">${weekNumber(week)}</th>${datesIn(week).map(dayCell)}
      <td class="sum">${intersection(week, shown) && format.hours(minutes)}</td>
    </tr>`;
  };

  const body = markup`<table class="month">
    <thead><tr>
      <th class="lead" style="width: ${WEEK_WIDTH}pt">${t('common.week')}</th>
      ${weekdaysFrom(data.settings.weekStart).map((weekday) => markup`<th>${format.weekday(weekday)}</th>`)}
      <th class="sum" style="width: ${SUM_WIDTH}pt">${t('exporting.column.hours')}</th>
    </tr></thead>
    <tbody>${weeks.map(weekRow)}</tbody>
  </table>`;
  const isPart = shown.from !== whole.from || shown.to !== whole.to;
  return [
    page(context, {
      subject: dotted(getOwnerName(t, roster) ?? t('exporting.shifts'), isPart && format.range(shown)),
      title: capitalised(format.date(whole.from, 'monthYear')),
      totals: rosterTotals(wording, roster),
      body,
      entries: datesIn(shown).flatMap(entriesOn),
    }),
  ];
}

/** One person's calendar: a page for each month that has anything in it. */
export async function monthPages(context: PrintContext, report: ReportProgress): Promise<Markup[]> {
  const pages = await inSteps(monthsIn(context.roster.range), 1, report, (months) =>
    months.flatMap((month) => monthPage(context, month)),
  );
  return pages.flat();
}
