import type { PlannerDocument } from './document-schema';
import type { Identified } from './lists';

function firstFault<Item extends Identified>(
  collection: string,
  records: readonly Item[],
  links: Record<string, (record: Item) => boolean> = {},
): string | undefined {
  const seen = new Set<string>();
  const isNewId = ({ id }: Item): boolean => seen.size < seen.add(id).size;
  for (const [field, holds] of Object.entries({ id: isNewId, ...links })) {
    const index = records.findIndex((record) => !holds(record));
    if (index >= 0) return `${collection}.${index}.${field}`;
  }
  return undefined;
}

/** The path of the first id that is used twice or that names no record. */
export function findBrokenLink(document: PlannerDocument): string | undefined {
  const employeeIds = new Set(document.employees.map(({ id }) => id));
  const templateIds = new Set(document.templates.map(({ id }) => id));
  const employeeId = (record: { employeeId: string }): boolean => employeeIds.has(record.employeeId);
  const isTemplate = (id: string | null | undefined): boolean => !id || templateIds.has(id);
  const days = (cycle: { days: (string | null)[] }): boolean => cycle.days.every(isTemplate);

  if (document.employees.filter(({ isSelf }) => isSelf).length !== 1) return 'employees.isSelf';
  return (
    firstFault('employees', document.employees) ??
    firstFault('templates', document.templates) ??
    firstFault('shifts', document.shifts, {
      employeeId,
      templateId: (shift) => isTemplate(shift.templateId),
    }) ??
    firstFault('patterns', document.patterns, { days }) ??
    firstFault('rotations', document.rotations, {
      days,
      followers: ({ followers }) => followers.every(employeeId),
    }) ??
    firstFault('timeOff', document.timeOff, { employeeId }) ??
    firstFault('holidays', document.holidays) ??
    firstFault('notes', document.notes)
  );
}
