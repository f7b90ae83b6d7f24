import type { Bounds } from './fields';

/** Counts an emoji as one character, unlike `length`. */
export const characterCount = (text: string): number => Array.from(text).length;

export const cutToLength = (text: string, length: number): string =>
  Array.from(text.trim()).slice(0, length).join('').trimEnd();

/** Two names are the same when their keys are. */
export const nameKey = (name: string): string => name.trim().normalize().toLowerCase();

export const isWithin = (value: number, { min, max }: Bounds): boolean => value >= min && value <= max;

/** Reads `7.5` and `7,5` alike. Anything else is `NaN`, which is within no bounds. */
export function readDecimal(text: string): number {
  const plain = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** Also reads hours and minutes, as in `7:42` or `7h30`. */
export function readHours(text: string): number {
  const [, hours, minutes] = /^(\d+)\s*[:h]\s*([0-5]\d)$/i.exec(text.trim()) ?? [];
  return hours ? Number(hours) + Number(minutes) / 60 : readDecimal(text.replace(/h\s*$/i, ''));
}
