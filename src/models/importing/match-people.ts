import type { NewId } from '../changes/change-set';
import { activeEmployees, newEmployee } from '../employees/employee';
import type { Employee } from '../employees/employee-schema';
import { findById, perKey } from '../lists';
import { nextColor } from '../palette';
import type { PlannerData } from '../planner-data';
import { openSeats } from '../pro/entitlements';
import { nameKey } from '../typed-text';
import { normalizeText } from './normalize-text';

// A target is an employee id or one of these two values.
export const NEW_EMPLOYEE = '+';
export const NOT_IMPORTED = '';

/** Targets by the name in the file. */
export type PersonTargets = ReadonlyMap<string, string>;

/** `exceedsFreeLimit` marks a person who is not imported only because of the free employee limit. */
export type PersonMatch = { name: string; target: string; exceedsFreeLimit?: boolean };

/** Ignores accents, word order and parentheses: "Abel, Renée (Chef)" becomes "abel renee". */
const getFuzzyKey = perKey((name: string) =>
  normalizeText(name)
    .split(/\(.*\)|[\s,._]+/)
    .filter(Boolean)
    .sort()
    .join(' '),
);

/** Returns the exact matches, or the fuzzy matches if there are none. */
function filterByName<Item extends { name: string }>(items: readonly Item[], name: string): Item[] {
  const exact = items.filter((item) => nameKey(item.name) === nameKey(name));
  return exact.length > 0 ? exact : items.filter((item) => getFuzzyKey(item.name) === getFuzzyKey(name));
}

const getAliases = ({ settings }: PlannerData): { name: string; employeeId: string }[] =>
  settings.rosterAliases ?? [];

function matchSelf(data: PlannerData, names: readonly string[], selected: PersonTargets): PersonMatch[] {
  const [self] = activeEmployees(data.employees, false);
  if (!self || selected.size > 0)
    return names.map((name) => ({ name, target: selected.get(name) ?? NOT_IMPORTED }));
  const people = names.map((name) => ({ name }));
  const ownNames = [...getAliases(data).filter(({ employeeId }) => employeeId === self.id), self];
  const [match] =
    [people, ...ownNames.map(({ name }) => filterByName(people, name))].find(({ length }) => length === 1) ??
    [];
  return people.map((person) => ({ ...person, target: person === match ? self.id : NOT_IMPORTED }));
}

function suggestTarget(data: PlannerData, name: string): string {
  const active = activeEmployees(data.employees, true);
  if (name === '') return active[0]?.id ?? NOT_IMPORTED;
  const aliased = filterByName(getAliases(data), name).flatMap(
    ({ employeeId }) => findById(active, employeeId) ?? [],
  );
  const [match, namesake] =
    [aliased, filterByName(active, name), filterByName(data.employees, name)].find(
      ({ length }) => length > 0,
    ) ?? [];
  if (namesake) return NOT_IMPORTED;
  return match?.id ?? NEW_EMPLOYEE;
}

function matchTeam(data: PlannerData, names: readonly string[], selected: PersonTargets): PersonMatch[] {
  const people = names.map((name) => ({ name, target: selected.get(name) ?? suggestTarget(data, name) }));
  const joining = people.filter(
    ({ target }) => target === NEW_EMPLOYEE || findById(data.employees, target)?.archived,
  );
  // The free seats go to the user's explicit choices first.
  joining.sort((first, second) => Number(selected.has(second.name)) - Number(selected.has(first.name)));
  const overLimit = new Set(joining.slice(openSeats(data)));
  return people.map((person) =>
    overLimit.has(person) ? { ...person, target: NOT_IMPORTED, exceedsFreeLimit: true } : person,
  );
}

/** Assigns each name a target: the user's selection, or else the employee with that name or alias. */
export function matchPeople(
  data: PlannerData,
  names: readonly string[],
  selected: PersonTargets = new Map(),
): PersonMatch[] {
  return data.settings.teamMode ? matchTeam(data, names, selected) : matchSelf(data, names, selected);
}

/** Saves the user's selections of existing employees. Each employee keeps only the latest alias. */
export function updateAliases(
  data: PlannerData,
  selected: PersonTargets,
): { name: string; employeeId: string }[] {
  const targets = [...selected.values()];
  const isUnique = (target: string): boolean => targets.indexOf(target) === targets.lastIndexOf(target);
  const added = [...selected]
    .filter(([name, target]) => name !== '' && findById(data.employees, target) && isUnique(target))
    .map(([name, employeeId]) => ({ name, employeeId }));
  const selectedKeys = new Set([...selected.keys()].map(getFuzzyKey));
  const kept = getAliases(data).filter(
    ({ name, employeeId }) => !selectedKeys.has(getFuzzyKey(name)) && !targets.includes(employeeId),
  );
  return [...kept, ...added];
}

/** Returns the employee id of each imported name, and the employees to add or unarchive. */
export function resolveEmployees(
  data: PlannerData,
  people: readonly PersonMatch[],
  newId: NewId,
): { employeeIdByName: Map<string, string>; changedEmployees: Employee[] } {
  const employeeIdByName = new Map<string, string>();
  const changedEmployees: Employee[] = [];
  for (const { name, target } of people) {
    if (target === NOT_IMPORTED) continue;
    const existing = findById(data.employees, target);
    const employee = existing ?? {
      ...newEmployee(newId(), name),
      colorHex: nextColor([...data.employees, ...changedEmployees]),
    };
    if (!existing || (existing.archived && data.settings.teamMode))
      changedEmployees.push({ ...employee, archived: false });
    employeeIdByName.set(name, employee.id);
  }
  return { employeeIdByName, changedEmployees };
}
