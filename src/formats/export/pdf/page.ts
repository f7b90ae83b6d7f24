import { includesDate, type DateRange } from '@/models/dates/date-range';
import { isWeekend, type IsoDate } from '@/models/dates/iso-date';
import { holidaysOn, isHoliday } from '@/models/holidays/holiday';
import type { DayEntry } from '../day-entries';
import type { Roster } from '../roster';
import { legend, type BadgeContext } from './badges';
import { markup, type Markup } from './html';
import { HEIGHTS } from './page-style';
import type { Paper } from './paper';

export type PrintContext = BadgeContext & { roster: Roster; paper: Paper; now: Date };

// Web views differ a little in how large they print a point, and a full page must not spill onto a second.
const SAFE_SHARE = 0.93;
const LEGEND_ITEM_WIDTH = 160;

/** The room between a page's header and its legend, in points. */
export function bodySize({ paper, templates }: PrintContext): { width: number; height: number } {
  const width = paper.width - 2 * paper.margin;
  const legendLines = Math.ceil(((templates.length + 1) * LEGEND_ITEM_WIDTH) / width);
  const height = (paper.height - 2 * paper.margin) * SAFE_SHARE - HEIGHTS.header;
  return { width, height: Math.max(height / 2, height - legendLines * HEIGHTS.legendLine) };
}

export function dayClass({ roster }: PrintContext, date: IsoDate, shown: DateRange): string {
  if (!includesDate(shown, date)) return 'outside';
  if (isHoliday(roster.data.holidays, date)) return 'holiday';
  return isWeekend(date) ? 'weekend' : '';
}

export const holidayNames = ({ roster }: PrintContext, date: IsoDate): string =>
  holidaysOn(roster.data.holidays, date)
    .map(({ name }) => name)
    .join(', ');

type Page = {
  subject: string;
  title: string;
  totals?: string;
  body: Markup | Markup[];
  entries?: DayEntry[];
};

/** Says when it was printed, so that a wall's old copy can be told from the new one. */
export function page(context: PrintContext, { subject, title, totals, body, entries }: Page): Markup {
  const { t, format } = context.wording;
  const stamp = t('exporting.print.asOf', { moment: format.moment(context.now) });
  return markup`<section>
    <header>
      <div><p>${subject}</p><h1>${title}</h1></div>
      <aside><small>${t('common.appName')} · ${stamp}</small><strong>${totals}</strong></aside>
    </header>
    ${body}${entries && legend(context, entries)}
  </section>`;
}
