import { datesIn, includesDate, rangeAround, weekNumber } from '@/models/dates/date-range';
import { dayOfMonth, weekdayOf, type IsoDate } from '@/models/dates/iso-date';
import type { ReportProgress } from '../../progress';
import { inSteps, stageOf } from '../in-steps';
import { minutesOf } from '../roster';
import { rosterWeeks, type WeekRow } from '../roster-weeks';
import { rosterTotals } from '../roster-wording';
import { badge, badgeSize } from './badges';
import { markup, type Markup } from './html';
import { bodySize, dayClass, holidayNames, page, type PrintContext } from './page';
import { badgesHigh, paginate, type WeekPage, type WeekPart } from './paginate';
import { totalsPages } from './totals-pages';

const NAME_SHARE = 0.14;
const SUM_WIDTH = 46;
const LONG_NAME = 14;

function weekTable(context: PrintContext, { whole, rows }: WeekPart, badgeHeight: number): Markup {
  const { t, format } = context.wording;
  const { range } = context.roster;
  const dates = datesIn(whole.week);
  const classes = dates.map((date) => dayClass(context, date, range));
  const dayWidth = (bodySize(context).width * (1 - NAME_SHARE) - SUM_WIDTH) / 7;

  const dayHead = (date: IsoDate, day: number): Markup =>
    markup`<th class="${classes[day]}">${format.weekday(weekdayOf(date), 'weekdayShort')} ${dayOfMonth(date)}<small>${holidayNames(context, date)}</small></th>`;

  function employeeRow(row: WeekRow): Markup {
    const { name } = row.employee;
    const cells = row.days.map(
      (entries, day) =>
        markup`<td class="${classes[day]}">${entries.map((entry) => badge(context, entry))}</td>`,
    );
    return markup`<tr style="height: ${(badgesHigh(row) * badgeHeight).toFixed(1)}pt">
      <th class="lead"><div class="name${name.length > LONG_NAME && ' long'}">${name}</div></th>${cells}
      <td class="sum">${format.hours(row.minutes)}</td>
    </tr>`;
  }

  function headCount(date: IsoDate, day: number): Markup {
    const working = whole.rows.filter(({ days }) => days[day]?.some(({ kind }) => kind === 'work'));
    return markup`<td>${includesDate(range, date) && working.length}</td>`;
  }

  const foot =
    rows.at(-1) === whole.rows.at(-1) &&
    markup`<tfoot><tr>
    <th class="lead">${t('exporting.print.atWork')}</th>${dates.map(headCount)}
    <td class="sum">${format.hours(minutesOf(whole.rows))}</td>
  </tr></tfoot>`;
  return markup`<table style="${badgeSize(context.wording, dayWidth, badgeHeight)}">
    <thead><tr>
      <th class="lead" style="width: ${Math.round(NAME_SHARE * 100)}%">${t('common.weekNumber', { number: weekNumber(whole.week) })}</th>
      ${dates.map(dayHead)}
      <th class="sum" style="width: ${SUM_WIDTH}pt">${t('exporting.column.hours')}</th>
    </tr></thead>
    <tbody>${rows.map(employeeRow)}</tbody>${foot}
  </table>`;
}

/** A team's grids. One week's grid holds its own totals, and several weeks end with a page of them. */
export async function weekPages(context: PrintContext, report: ReportProgress): Promise<Markup[]> {
  const { wording, roster } = context;
  const weeks = await rosterWeeks(wording, roster, stageOf(report, 0, 0.25));
  const pages = paginate(weeks, bodySize(context).height);
  const isOneWeek = weeks.length === 1;

  function weekPage({ parts, badgeHeight }: WeekPage): Markup {
    const span = rangeAround(
      parts.flatMap(({ whole }) => datesIn(whole.week)).filter((date) => includesDate(roster.range, date)),
    );
    return page(context, {
      subject: wording.t('exporting.roster'),
      title: wording.format.range(span ?? roster.range),
      totals: isOneWeek ? rosterTotals(wording, roster) : undefined,
      body: parts.map((part) => weekTable(context, part, badgeHeight)),
      entries: parts.flatMap(({ rows }) => rows.flatMap(({ days }) => days.flat())),
    });
  }

  const grids = await inSteps(pages, 1, stageOf(report, 0.25, 0.85), (slice) => slice.map(weekPage));
  return [...grids.flat(), ...(isOneWeek ? [] : totalsPages(context))];
}
