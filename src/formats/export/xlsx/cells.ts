import type { CellObject, FileContent, Sheet } from 'write-excel-file/universal-single-thread';
import { COLORS } from '@/design-system/tokens';
import type { IsoDate } from '@/models/dates/iso-date';

export type Worksheet = Sheet<FileContent>;

export const HOURS_FORMAT = '0.00';
export const MONEY_FORMAT = '#,##0.00';

// This is built-in format 14, which a spreadsheet shows as its reader's own short date.
const SHORT_DATE_FORMAT = 'mm-dd-yy';

export const HEAD_STYLE = {
  fontWeight: 'bold',
  backgroundColor: COLORS.light.muted,
  alignVertical: 'center',
} satisfies CellObject;

/** A spreadsheet's dates have no zone, and the library reads them as UTC. */
export const dateCell = (date: IsoDate): CellObject => ({
  value: new Date(`${date}T00:00:00Z`),
  format: SHORT_DATE_FORMAT,
});

/** Not rounded, so that a sum is right to the minute. */
export const hoursCell = (minutes: number): CellObject => ({ value: minutes / 60, format: HOURS_FORMAT });

/** In characters. */
export const widthForNames = (named: readonly { name: string }[]): number =>
  Math.min(44, Math.max(16, ...named.map(({ name }) => name.length + 2)));

export const columnWidths = (...widths: number[]): Worksheet['columns'] => widths.map((width) => ({ width }));
