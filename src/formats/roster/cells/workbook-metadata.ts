import { strFromU8 } from 'fflate';

/** Both indexes are 0-based. */
type CellPosition = { row: number; column: number };

export type MergedRange = { from: CellPosition; to: CellPosition };

type SheetMetadata = { isVisibleWorksheet: boolean; cellCount: number; mergedRanges: MergedRange[] };

const MAX_ROW_NUMBER = 1_048_576;

const findTags = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];

const getAttribute = (tag: string, name: string): string =>
  new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';

/** Converts `A` to 1 and `AA` to 27. */
const parseColumnLetters = (letters: string): number =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

function parseCellReference(reference: string): CellPosition {
  return {
    row: Number(reference.replace(/\D/g, '')) - 1,
    column: parseColumnLetters(reference.replace(/[^A-Z]/g, '')) - 1,
  };
}

function parseMergedRange(tag: string): MergedRange {
  const [from = '', to = from] = getAttribute(tag, 'ref').split(':');
  return { from: parseCellReference(from), to: parseCellReference(to) };
}

/** read-excel-file allocates the whole bounding rectangle, so one distant cell can exhaust the memory. */
function countCells(xml: string): number {
  const columns = new Set<string>();
  let rowCount = 0;
  for (const match of xml.matchAll(/\sr=["']([A-Z]*)([^"'<>]*)[^<>]*>/g)) {
    const columnLetters = match[1];
    const rowNumber = Number(match[2]);
    if (rowNumber > MAX_ROW_NUMBER) return Infinity;
    const isEmptyCell = match[0].endsWith('/>');
    if (!columnLetters || isEmptyCell) continue;
    columns.add(columnLetters);
    if (rowNumber > rowCount) rowCount = rowNumber;
  }
  return rowCount * [...columns].reduce((max, letters) => Math.max(max, parseColumnLetters(letters)), 0);
}

/** Returns the properties that read-excel-file does not expose, for each sheet in workbook order. */
export function readSheetMetadata(parts: Record<string, Uint8Array>): SheetMetadata[] {
  const readPart = (path: string): string => strFromU8(parts[path] ?? new Uint8Array());
  const relationships = new Map(
    findTags(readPart('xl/_rels/workbook.xml.rels'), 'Relationship').map((tag) => [
      getAttribute(tag, 'Id'),
      tag,
    ]),
  );
  return findTags(readPart('xl/workbook.xml'), 'sheet').map((sheetTag) => {
    const relationship = relationships.get(getAttribute(sheetTag, 'id')) ?? '';
    const isWorksheet = getAttribute(relationship, 'Type').endsWith('/worksheet');
    const target = getAttribute(relationship, 'Target');
    const xml = readPart(target.startsWith('/') ? target.slice(1) : `xl/${target}`);
    return {
      isVisibleWorksheet: isWorksheet && !/hidden/i.test(getAttribute(sheetTag, 'state')),
      cellCount: countCells(xml),
      mergedRanges: findTags(xml, 'mergeCell').map(parseMergedRange),
    };
  });
}
