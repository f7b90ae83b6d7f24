import { accepts, type NumberRule } from '../employees/typed-number';
import { readHours } from '../typed-text';
import { isInHours, RULE_NAMES, type RuleName } from './rules';
import { DEFAULT_WORK_LIMITS, WORK_LIMIT_BOUNDS } from './work-limits';
import type { WorkLimits } from './work-limits-schema';

export type LimitsForm = Record<RuleName, { isEnabled: boolean; text: string }>;

/** The initial field value of a rule that is disabled by default. */
const SUGGESTED_LIMIT = 2;

const parseCount = (text: string): number => (/^\d+$/.test(text.trim()) ? Number(text) : NaN);

const mapRules = <Value>(getValue: (rule: RuleName) => Value): Record<RuleName, Value> =>
  Object.fromEntries(RULE_NAMES.map((rule) => [rule, getValue(rule)])) as Record<RuleName, Value>;

export const LIMIT_FIELDS = mapRules((rule): NumberRule => ({
  ...WORK_LIMIT_BOUNDS[rule],
  read: isInHours(rule) ? readHours : parseCount,
}));

export const createLimitsForm = (limits: WorkLimits, formatNumber: (value: number) => string): LimitsForm =>
  mapRules((rule) => ({
    isEnabled: limits[rule] !== null,
    text: formatNumber(limits[rule] ?? DEFAULT_WORK_LIMITS[rule] ?? SUGGESTED_LIMIT),
  }));

/** Returns `undefined` if an enabled rule's text is invalid. */
export function parseLimitsForm(form: LimitsForm): WorkLimits | undefined {
  if (RULE_NAMES.some((rule) => form[rule].isEnabled && !accepts(LIMIT_FIELDS[rule], form[rule].text)))
    return undefined;
  return mapRules((rule) => (form[rule].isEnabled ? LIMIT_FIELDS[rule].read(form[rule].text) : null));
}
