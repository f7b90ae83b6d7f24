import type { Bounds } from '../fields';
import { isWithin } from '../typed-text';

/** How a field's text becomes a number, and which numbers it takes. */
export type NumberRule = Bounds & { read: (text: string) => number };

export const accepts = (rule: NumberRule, text: string): boolean => isWithin(rule.read(text), rule);
