/** Trimmed cell texts. A date cell is formatted as `2027-04-12` and a time cell as `06:00`. */
export type Row = readonly string[];

/** Rows may differ in length. */
export type Rows = readonly Row[];

export type Sheet = { name: string; rows: Rows };

const MAX_EXCERPT_CELLS = 6;
const INVISIBLE_CHARACTERS = /[\0-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;

export const countColumns = (rows: Rows): number => rows.reduce((max, row) => Math.max(max, row.length), 0);

export const getColumn = (rows: Rows, column: number): string[] => rows.map((row) => row[column] ?? '');

export const transposeRows = (rows: Rows): Rows =>
  Array.from({ length: countColumns(rows) }, (_, column) => getColumn(rows, column));

export const getNonEmptyCells = (row: Row): string[] => row.filter(Boolean);

/** Merged cells repeat their value, so this counts each of them once. */
export const getDistinctCells = (row: Row): string[] => [...new Set(getNonEmptyCells(row))];

export const isEmptyRow = (row: Row): boolean => !row.some(Boolean);

/** Formats a row for the list of skipped entries. */
export const formatExcerpt = (row: Row): string =>
  getDistinctCells(row).slice(0, MAX_EXCERPT_CELLS).join(' · ');

export const cleanCellText = (text: string): string => text.replace(INVISIBLE_CHARACTERS, '').trim();

export const hasDigits = (text: string): boolean => /\d/.test(text);

export const hasLetters = (text: string): boolean => /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i.test(text);
