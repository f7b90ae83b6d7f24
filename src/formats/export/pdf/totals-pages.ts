import { periodFigures, type Figures } from '@/models/figures/period-figures';
import { rosterTotals } from '../roster-wording';
import { markup, type Markup } from './html';
import { bodySize, page, type PrintContext } from './page';
import { HEIGHTS } from './page-style';
import { packed } from './paginate';

const LARGEST_ROW = 30;

export function totalsPages(context: PrintContext): Markup[] {
  const { wording, roster } = context;
  const { t, format } = wording;
  const { employees, total } = periodFigures(roster.data, roster.range, roster.employees);
  const room = bodySize(context).height - HEIGHTS.dayHead;
  const rowHeight = Math.max(HEIGHTS.line, Math.min(LARGEST_ROW, Math.floor(room / (employees.length + 1))));
  const titles = [
    t('exporting.shifts'),
    t('exporting.column.hours'),
    t('exporting.column.overtime'),
    t('exporting.column.restDays'),
  ];

  function row(name: string, { shifts, minutes, overtimeMinutes, restDays }: Figures): Markup {
    const figures = [
      format.number(shifts),
      format.hours(minutes),
      format.hours(overtimeMinutes),
      format.number(restDays),
    ];
    return markup`<tr>
      <th class="lead"><div class="name">${name}</div></th>
      ${figures.map((figure) => markup`<td class="sum">${figure}</td>`)}
    </tr>`;
  }

  return packed(employees, () => rowHeight, room - rowHeight).map((people, index, pages) =>
    page(context, {
      subject: t('exporting.summary'),
      title: format.range(roster.range),
      totals: rosterTotals(wording, roster),
      body: markup`<table class="totals" style="--row: ${rowHeight}pt">
        <thead><tr>
          <th class="lead" style="width: 36%">${t('common.employee')}</th>
          ${titles.map((title) => markup`<th class="sum">${title}</th>`)}
        </tr></thead>
        <tbody>${people.map((own) => row(own.employee.name, own))}</tbody>
        ${index === pages.length - 1 && markup`<tfoot>${row(t('exporting.total'), total)}</tfoot>`}
      </table>`,
    }),
  );
}
