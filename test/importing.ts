import { readFileSync } from 'node:fs';
import { openImportFile } from '@/formats/roster/open-import-file';
import { applyChanges } from '@/models/changes/change-set';
import { planImport } from '@/models/importing/plan-import';
import { countingIds } from './builders';

const TODAY = '2027-01-07';
const newId = countingIds('imported');

export const loadFixture = (name) => readFileSync(`test/fixtures/rosters/${name}`);

/** A template tag that removes the leading line break and each line's indentation. */
export const dedent = ([text]) => text.replace(/^\n/, '').replace(/^ +/gm, '');

/** `content` is a string or bytes. */
export function openFile(content, name = 'roster') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
  return openImportFile({ name, size: bytes.length, read: async () => bytes }, TODAY);
}

export const getImportError = async (content) => (await openFile(content)).error;

function formatContent({ kind, code, start, end, breakMin, name, isRest }) {
  if (kind === 'code') return `[${code}]`;
  if (kind === 'permit') return `permit ${start}-${end}`;
  return [isRest ? 'rest' : `${start}-${end}`, breakMin && `-${breakMin}`, name].filter(Boolean).join(' ');
}

/** `lines` has one string per entry, such as `Kim 2027-04-12 06:00-14:30 -30 Early` or `Kim 2027-04-13 [OFF]`. */
export async function readRoster(content, { name, ...answers } = {}) {
  const opened = await openFile(content, name);
  if (!opened.ok) throw new Error(`openImportFile failed with code ${opened.error.code}`);
  const { roster, questions } = opened.value.resolveRoster(answers);
  return {
    roster,
    questions,
    lines: roster.entries.map((entry) =>
      `${entry.person} ${entry.date} ${formatContent(entry.content)}`.trim(),
    ),
    questionKeys: Object.keys(questions).filter((key) => questions[key]),
    skipped: roster.skipped.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`),
  };
}

/** Returns the import plan, with the resulting planner data as `data`. */
export async function importFile(data, content, { people = {}, codes = {}, ...otherChoices } = {}) {
  const choices = {
    people: new Map(Object.entries(people)),
    codes: new Map(Object.entries(codes)),
    ...otherChoices,
  };
  const plan = planImport(data, (await readRoster(content)).roster, choices, newId);
  return { ...plan, data: applyChanges(data, plan.changes) };
}
