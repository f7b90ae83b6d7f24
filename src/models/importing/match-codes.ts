import { findById, groupBy } from '../lists';
import type { PlannerData } from '../planner-data';
import type { CodeMeaning } from '../settings/settings-schema';
import { findTemplateByName } from '../templates/template';
import { nameKey } from '../typed-text';
import type { CodeHint, FileRoster } from './file-roster';

/** The kind `times` creates a template that is named after the code. */
export type CodeAnswer = CodeMeaning | CodeHint;

export type CodeMatch = {
  key: string;
  text: string;
  useCount: number;
  meaning: CodeAnswer | undefined;
  /** The code was answered in an earlier import, or it is a template's name. */
  isKnown: boolean;
};

function findKnownMeaning({ settings, templates }: PlannerData, code: string): CodeMeaning | undefined {
  const saved = new Map(Object.entries(settings.rosterCodes ?? {})).get(nameKey(code));
  if (saved && (saved.kind !== 'template' || findById(templates, saved.templateId))) return saved;
  const template = findTemplateByName(templates, code);
  return template && { kind: 'template', templateId: template.id };
}

/** Returns the codes in `entries`, most frequent first. `answers` is keyed by `CodeMatch.key`. */
export function matchCodes(
  data: PlannerData,
  { entries, hints }: Pick<FileRoster, 'entries' | 'hints'>,
  answers: ReadonlyMap<string, CodeAnswer> = new Map(),
): CodeMatch[] {
  const codes = entries.flatMap(({ content }) => (content.kind === 'code' ? content.code : []));
  return [...groupBy(codes, nameKey)]
    .map(([key, uses]) => {
      const text = uses[0] ?? key;
      const known = findKnownMeaning(data, text);
      const meaning = answers.get(key) ?? known ?? hints.get(key);
      return { key, text, useCount: uses.length, meaning, isKnown: known !== undefined };
    })
    .sort((first, second) => second.useCount - first.useCount);
}

/** A code that became a template needs no saved meaning, because it matches that template's name. */
export function updateSavedCodes(
  saved: Record<string, CodeMeaning> = {},
  codes: readonly CodeMatch[],
): Record<string, CodeMeaning> {
  const meanings = new Map(Object.entries(saved));
  for (const { key, meaning } of codes) {
    if (meaning?.kind === 'times') meanings.delete(key);
    else if (meaning) meanings.set(key, meaning);
  }
  return Object.fromEntries(meanings);
}
