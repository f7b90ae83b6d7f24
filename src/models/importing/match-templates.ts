import type { NewId } from '../changes/change-set';
import { nextColor, PALETTE } from '../palette';
import { findTemplateByName, iconOf, TEMPLATE_NAME_LENGTH } from '../templates/template';
import type { ShiftTemplate } from '../templates/template-schema';
import { cutToLength } from '../typed-text';
import type { FileShift } from './file-roster';

/** Prevents a calendar in which every event has its own title from creating hundreds of templates. */
export const MAX_NEW_TEMPLATES = 40;

export type TemplateMatcher = {
  /** Grows as `matchTemplate` creates templates. */
  newTemplates: ShiftTemplate[];
  matchTemplate: (shift: FileShift) => ShiftTemplate | undefined;
};

/** A named shift matches by name, or creates the template. An unnamed shift matches an existing template by its times. */
export function createTemplateMatcher(templates: readonly ShiftTemplate[], newId: NewId): TemplateMatcher {
  const newTemplates: ShiftTemplate[] = [];
  const templateByName = new Map<string, ShiftTemplate | undefined>();

  function createTemplate(name: string, shift: FileShift): ShiftTemplate | undefined {
    if (newTemplates.length >= MAX_NEW_TEMPLATES) return undefined;
    const { start, end, breakMin, isRest = false } = shift;
    const template = {
      id: newId(),
      name: cutToLength(name, TEMPLATE_NAME_LENGTH),
      colorHex: shift.colorHex ?? (isRest ? PALETTE.grey : nextColor([...templates, ...newTemplates])),
      icon: iconOf(shift),
      start,
      end,
      breakMin,
      isRest,
    };
    newTemplates.push(template);
    return template;
  }

  function matchTemplate(shift: FileShift): ShiftTemplate | undefined {
    const { name } = shift;
    if (name === undefined) {
      if (shift.isRest) return templates.find(({ isRest }) => isRest);
      return templates.find(
        ({ isRest, start, end }) => !isRest && start === shift.start && end === shift.end,
      );
    }
    if (name.trim() === '') return undefined;
    if (!templateByName.has(name))
      templateByName.set(
        name,
        findTemplateByName([...templates, ...newTemplates], name) ?? createTemplate(name, shift),
      );
    return templateByName.get(name);
  }

  return { newTemplates, matchTemplate };
}
