import type { CellObject, Row } from 'write-excel-file/universal-single-thread';
import { COLORS } from '@/design-system/tokens';
import { periodFigures } from '@/models/figures/period-figures';
import { sumBy } from '@/models/lists';
import type { Wording } from '@/models/locale/wording';
import { estimatePay } from '@/models/pay/estimate-pay';
import { hasRate } from '@/models/pay/pay-terms';
import type { Roster } from '../roster';
import { columnWidths, HEAD_STYLE, widthForNames, type Worksheet } from './cells';
import { amountColumns, categoryColumns, workColumns, type SummaryColumn } from './summary-columns';

const COLUMN_LETTERS = 'BCDEFGHIJKLMNOPQRSTUVWXYZ';
const TOTAL_STYLE = { fontWeight: 'bold', topBorderStyle: 'thin' } satisfies CellObject;

/** Carries its value too, for previews that work out no formulas. */
function totalCell({ values, format }: SummaryColumn, index: number): CellObject {
  const letter = COLUMN_LETTERS.charAt(index);
  const formula = `SUM(${letter}2:${letter}${values.length + 1})`;
  return { value: sumBy(values, (value) => value ?? 0), formula, format, ...TOTAL_STYLE };
}

export function summarySheet(
  wording: Wording,
  { data, range, employees }: Roster,
  withAmounts: boolean,
): Worksheet {
  const { t } = wording;
  const figures = periodFigures(data, range, employees);
  const columns = workColumns(wording, data, figures);
  const notes = [wording.format.range(range)];
  if (employees.some(hasRate)) {
    const pay = estimatePay(figures, data.holidays).employees;
    columns.push(...categoryColumns(wording, pay));
    notes.push(t('exporting.categoriesNote'));
    if (withAmounts) {
      columns.push(...amountColumns(wording, pay));
      notes.push(t('exporting.amountsNote'));
    }
  }

  const head: Row = [
    { value: t('common.employee'), ...HEAD_STYLE, height: 48 },
    ...columns.map(({ title }): CellObject => ({ value: title, ...HEAD_STYLE, align: 'right', wrap: true })),
  ];
  const rows = employees.map(({ name }, index): Row => [
    name,
    ...columns.map(({ values, format }) => {
      const value = values[index];
      return value === undefined ? null : { value, format };
    }),
  ]);
  return {
    sheet: t('exporting.summary'),
    data: [
      head,
      ...rows,
      [{ value: t('exporting.total'), ...TOTAL_STYLE }, ...columns.map(totalCell)],
      [],
      ...notes.map((value) => [{ value, textColor: COLORS.light.secondary }]),
    ],
    columns: columnWidths(widthForNames(employees), ...columns.map(() => 14)),
    orientation: 'landscape',
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
  };
}
