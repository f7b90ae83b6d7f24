import { readdirSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import english from '@/content/en/importing';
import { ME, someData } from '../../../test/builders';
import { importFile, loadFixture, openFile } from '../../../test/importing';
import { SEPTEMBER, septemberTeam } from '../../../test/rosters';
import { readBackup, writeBackup } from '../backup';
import { writeShiftFile } from '../shift-file/write-shift-file';

const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 100);
const TEAM = someData({ settings: { teamMode: true, proUnlocked: true } });

const csvTexts = readdirSync('test/fixtures/rosters', { recursive: true })
  .filter((name) => name.endsWith('.csv'))
  .sort()
  .map((name) => String(loadFixture(name)));
const calendarText = String(loadFixture('work.ics'));
const shiftFileText = writeShiftFile(septemberTeam(), ME, SEPTEMBER, { withNotes: true });
const workbookParts = unzipSync(loadFixture('grid-am-pm.xlsx'));

// prettier-ignore
const EDGE_TOKENS = [
  '', '\n', '"', '0', '31', '-1', '1e9', 'null', '2199-12-31', '1900-01-01', '99991231T235959Z', 'Mon', 'May', 'KW 99',
  '24:00-24:00', '__proto__', 'constructor', 'FREQ=YEARLY', 'P99999999W',
];

/** Splits one of `texts` at `separator`, and replaces a few tokens with other tokens or random text. */
function mutateTokens(texts, separator) {
  const knownTokens = [...new Set(texts.flatMap((text) => text.split(separator)))];
  const token = fc.oneof(fc.constantFrom(...knownTokens), fc.constantFrom(...EDGE_TOKENS), fc.string());
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), token), { minLength: 1, maxLength: 5 });
  return fc.tuple(fc.constantFrom(...texts), edits).map(([text, replacements]) => {
    const tokens = text.split(separator);
    // The separators are at the odd indexes.
    const tokenCount = Math.ceil(tokens.length / 2);
    for (const [index, replacement] of replacements) tokens[2 * (index % tokenCount)] = replacement;
    return tokens.join('');
  });
}

const mutateWorkbookPart = (path) =>
  mutateTokens([strFromU8(workbookParts[path])], /(["<>])/).map((xml) =>
    zipSync({ ...workbookParts, [path]: strToU8(xml) }, { level: 0 }),
  );

const csvCell = fc.constantFrom(
  ...EDGE_TOKENS,
  ...new Set(csvTexts.flatMap((text) => text.split(/[,;\r\n]/))),
);

const INPUTS = {
  'mutated CSV': mutateTokens(csvTexts, /([,;\n])/),
  'random cells': fc
    .array(fc.array(csvCell, { maxLength: 9 }), { maxLength: 9 })
    .map((rows) => rows.join('\n')),
  'a mutated workbook': fc.oneof(...['xl/workbook.xml', 'xl/worksheets/sheet1.xml'].map(mutateWorkbookPart)),
  'a mutated calendar': mutateTokens([calendarText], /([:;=]|\r?\n)/),
  'a mutated shift file': mutateTokens([shiftFileText], /(":"?|"?[,}])/),
};

it.each(Object.entries(INPUTS))(
  'returns a known error code or valid data for %s',
  { timeout: RUN_COUNT * 300 },
  async (_, input) => {
    const property = fc.asyncProperty(input, async (content) => {
      const opened = await openFile(content);
      if (!opened.ok) {
        expect(english.cause).toHaveProperty(opened.error.code);
        return;
      }
      const { data } = await importFile(TEAM, content);
      // readBackup validates the whole document against its schema.
      expect(await readBackup(await writeBackup(data))).toMatchObject({ ok: true });
    });
    await fc.assert(property, { numRuns: RUN_COUNT });
  },
);
