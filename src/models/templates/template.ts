import { minuteOfDay } from '../dates/clock-time';
import { characterCount, cutToLength, nameKey } from '../typed-text';
import type { ShiftTemplate } from './template-schema';

export const TEMPLATE_NAME_LENGTH = 30;
export const COVER_BOUNDS = { min: 0, max: 99 };

// prettier-ignore
export const TEMPLATE_ICONS = [
  'sunrise', 'sun', 'sunset', 'moon', 'moon-star', 'bed', 'clock', 'briefcase', 'house', 'phone', 'coffee', 'utensils',
  'stethoscope', 'heart-pulse', 'flame', 'shield', 'truck', 'plane', 'factory', 'wrench', 'store', 'graduation-cap',
  'laptop', 'zap',
] as const;
export type TemplateIcon = (typeof TEMPLATE_ICONS)[number];

export function isTemplateName(name: string): boolean {
  return name.trim() !== '' && characterCount(name.trim()) <= TEMPLATE_NAME_LENGTH;
}

/** Ignores case, outer spaces and whatever a template's name has no room for. */
export function findTemplateByName(
  templates: readonly ShiftTemplate[],
  name: string,
): ShiftTemplate | undefined {
  const key = nameKey(cutToLength(name, TEMPLATE_NAME_LENGTH));
  return templates.find((template) => nameKey(template.name) === key);
}

/** The record's own icon if we can draw it, or else one that suits its time of day. */
export function iconOf({
  icon,
  start,
  isRest,
}: {
  icon?: string;
  start: string;
  isRest?: boolean;
}): TemplateIcon {
  const known = TEMPLATE_ICONS.find((name) => name === icon);
  if (known) return known;
  if (isRest) return 'bed';
  const hour = minuteOfDay(start) / 60;
  if (hour < 4 || hour >= 19) return 'moon';
  if (hour < 9) return 'sunrise';
  return hour < 16 ? 'sun' : 'sunset';
}
