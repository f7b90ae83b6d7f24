import type { Rows } from '../../cells/sheet';
import type { ListTable } from './list-tables';

const FRACTIONAL_TIME = /^(\d\d?)[.,](\d\d?)$/;
const QUARTER_HOUR_FRACTION = /[.,](00?|25|50?|75)$/;

/** Unlike `.25` and `.50`, these fractions are never read as minutes. */
const DECIMAL_ONLY_FRACTION = /[.,]7?5$/;

const formatDecimalTime = (_: string, hour: string, fraction: string): string =>
  `${hour}:${String(Number(`0.${fraction}`) * 60).padStart(2, '0')}`;

/** Returns the table's body, with `16.25` rewritten as `16:15` if its start and end columns hold decimal hours. */
export function convertDecimalTimes({ columns, body }: ListTable): Rows {
  const timeColumns = columns.timePairs.flatMap(({ start, end }) => [start, end]);
  const hasTimeCell = (predicate: (text: string) => boolean): boolean =>
    body.some((row) => timeColumns.some((column) => predicate(row[column] ?? '')));
  const isDecimal =
    hasTimeCell((text) => FRACTIONAL_TIME.test(text) && DECIMAL_ONLY_FRACTION.test(text)) &&
    !hasTimeCell((text) => FRACTIONAL_TIME.test(text) && !QUARTER_HOUR_FRACTION.test(text));
  if (!isDecimal) return body;
  return body.map((row) =>
    row.map((text, column) =>
      timeColumns.includes(column) ? text.replace(FRACTIONAL_TIME, formatDecimalTime) : text,
    ),
  );
}
