import { getDistinctCells, hasDigits, hasLetters, type Row, type Rows } from '../../cells/sheet';
import { isShiftName, isSummaryLabel } from '../../keywords/cell-keywords';
import { classifyHeader } from '../../keywords/column-keywords';

const MAX_NAME_LENGTH = 40;

/** Finds the name in `Employee: Kim`, or in the cell after `Name:`. */
function findLabelledName(row: Row): string | undefined {
  const cells = getDistinctCells(row);
  for (const [index, cell] of cells.entries()) {
    const [, label, name] = /^(\D+?) ?:\s*(.*)$/.exec(cell) ?? [];
    if (label && classifyHeader(label) === 'person') return name || cells[index + 1];
  }
  const [label = '', name] = cells;
  return cells.length === 2 && classifyHeader(label) === 'person' ? name : undefined;
}

/** Finds a name that is alone in its row. */
function findStandaloneName(row: Row): string | undefined {
  const [text = '', ...others] = getDistinctCells(row);
  if (others.length > 0 || text.length > MAX_NAME_LENGTH || hasDigits(text) || !hasLetters(text))
    return undefined;
  return isSummaryLabel(text) || isShiftName(text) ? undefined : text;
}

/**
 * For a list without a person column, returns each sheet row's person from the nearest name above it. Unlabelled names
 * count only if `hasRepeatedDates`, because they could otherwise be a title or a month.
 */
export function getSectionNames(rows: Rows, hasRepeatedDates: boolean): string[] {
  let names = rows.map(findLabelledName);
  if (!names.some(Boolean) && hasRepeatedDates) {
    const standaloneNames = rows.map(findStandaloneName);
    if (standaloneNames.filter(Boolean).length > 1) names = standaloneNames;
  }
  let currentName = '';
  return names.map((name) => (currentName = name ?? currentName));
}
