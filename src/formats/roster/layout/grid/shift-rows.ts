import { getDistinctCells, hasDigits, hasLetters } from '../../cells/sheet';
import { classifyKeyword, isAbsenceKind, isShiftName } from '../../keywords/cell-keywords';
import { getMatchRatio } from '../../scoring';
import { hasTimeRange, joinTimeCells, parseShiftCell } from '../../values/parse-shift-cell';
import { isTime } from '../../values/parse-time';
import type { RawContent, RawEntry } from '../layout';
import type { DayCell } from './day-cells';
import { getGroupValues, type RowGroup } from './row-groups';

const NAME_SEPARATOR = /\s*(?:[\n,;/&+]| and | und | et | [ey] )\s*/;

const isShiftLabel = (text: string): boolean =>
  isShiftName(text) || hasTimeRange(text) || (text.includes(':') && isTime(text));

const isPersonName = (text: string): boolean =>
  text.length > 2 && !hasDigits(text) && !classifyKeyword(text) && !isShiftName(text);

/** Detects a grid whose rows are shifts, such as "Early" or "14:00-22:00", and whose cells are names. */
export function hasShiftRows(groups: readonly RowGroup[]): boolean {
  return (
    getMatchRatio(groups, ({ rows }) => rows[0].labels.some(isShiftLabel)) >= 0.5 &&
    getMatchRatio(getDistinctCells(groups.flatMap(getGroupValues)), isPersonName) > 0.5
  );
}

function getRowShift({ name = '', rows: [{ labels }] }: RowGroup): RawContent {
  const [start, end] = labels.filter(isTime);
  const text = labels.find(hasTimeRange) ?? (start && end ? joinTimeCells(start, end) : name);
  return { text, label: text === name || name === start ? undefined : name };
}

function isPlaceholder(text: string): boolean {
  const kind = classifyKeyword(text);
  // "Al" and "Franco" are also absence keywords.
  const isAbsence = isAbsenceKind(kind) && !/^(Al|Franco|Mal)$/.test(text);
  return !hasLetters(text) || isAbsence || kind === 'closed' || kind === 'unassigned' || kind === 'no';
}

/** Returns the row's shift for each name in `cells`. Times after a name, as in "Kim 9-13", override the row's. */
export function parseAssignments(
  group: RowGroup,
  cells: readonly DayCell[],
): Pick<RawEntry, 'person' | 'content'>[] {
  const names = cells.flatMap(({ text }) => (isPlaceholder(text) ? [] : text.split(NAME_SEPARATOR)));
  return getDistinctCells(names)
    .filter((name) => !isPlaceholder(name))
    .map((name) => {
      const [ownShift] = parseShiftCell(name).shifts;
      if (ownShift?.label) return { person: ownShift.label, content: { text: ownShift.range.text } };
      return { person: name, content: getRowShift(group) };
    });
}
