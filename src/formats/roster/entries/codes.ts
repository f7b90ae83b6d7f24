import type { CodeHint, RosterEntry } from '@/models/importing/file-roster';
import { perKey } from '@/models/lists';
import { nameKey } from '@/models/typed-text';
import { classifyKeyword } from '../keywords/cell-keywords';
import type { Layout } from '../layout/layout';
import { parseCodeHint } from '../layout/legend';

/** Matches `0` and `00:00-00:00`. */
const ZERO_HOURS = /^[0:. -]+$/;

function getCodeKeys(entries: readonly RosterEntry[]): Set<string> {
  const codes = new Set<string>();
  for (const { content } of entries) if (content.kind === 'code') codes.add(content.code);
  return new Set([...codes].map(nameKey));
}

/** Splits "F/N" into two codes if the file also uses F and N on their own. */
export function splitCombinedCodes(entries: RosterEntry[]): RosterEntry[] {
  const keys = getCodeKeys(entries);
  if (keys.size === 0) return entries;
  const splitCode = perKey((code: string) => {
    const parts = code.split(/\s*[/+,&]\s*/);
    return !classifyKeyword(code) && parts.every((part) => keys.has(nameKey(part)))
      ? [...new Set(parts)]
      : [code];
  });
  return entries.flatMap((entry) => {
    const parts = entry.content.kind === 'code' ? splitCode(entry.content.code) : [];
    return parts.length > 1
      ? parts.map((code): RosterEntry => ({ ...entry, content: { kind: 'code', code } }))
      : entry;
  });
}

/** The file's legend takes precedence over the keyword tables. */
export function getCodeHints(
  entries: readonly RosterEntry[],
  legend: Layout['legend'],
): Map<string, CodeHint> {
  const hints = new Map<string, CodeHint>();
  for (const key of getCodeKeys(entries)) {
    const hint = legend?.get(key) ?? (ZERO_HOURS.test(key) ? { kind: 'rest' } : parseCodeHint(key));
    if (hint) hints.set(key, hint);
  }
  return hints;
}
