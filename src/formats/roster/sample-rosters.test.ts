import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { someData } from '../../../test/builders';
import { importFile, loadFixture, readRoster } from '../../../test/importing';
import { setTimeZone } from '../../../test/time-zones';

setTimeZone('Europe/Paris');

const TEAM = someData({ settings: { teamMode: true, proUnlocked: true } });
const CODES = {
  f: { kind: 'template', templateId: 'morning' },
  s: { kind: 'template', templateId: 'afternoon' },
  n: { kind: 'template', templateId: 'night' },
};

const EMPTY_SUMMARY = { people: [''], restCount: 0, leave: [], questionKeys: [], skipReasons: [] };

const EXPECTED_SUMMARIES = {
  'list-it': { people: ['niccolò', 'agnese'], shiftCount: 4, hours: 29.25, from: '2027-04-12' },
  'list-calendar': {
    shiftCount: 3,
    hours: 27.5,
    from: '2027-04-12',
    leave: ['vacation 2027-04-19 2027-04-19'],
  },
  'list-de-month-first': { people: ['grösser, jörg'], shiftCount: 2, hours: 16, from: '2027-04-12' },
  'grid-am-pm': {
    people: ['robin', 'kim'],
    shiftCount: 5,
    hours: 35.5,
    from: '2027-04-15',
    restCount: 1,
    leave: ['vacation 2027-04-16 2027-04-16'],
  },
  'grid-de-codes': {
    people: ['abel, renée', 'öz, can'],
    shiftCount: 8,
    hours: 64,
    from: '2027-04-01',
    restCount: 3,
    leave: ['vacation 2027-04-01 2027-04-02', 'sick 2027-04-07 2027-04-07'],
  },
  'grid-stacked-weeks': {
    people: ['alex', 'noor'],
    shiftCount: 8,
    hours: 63.5,
    from: '2026-12-28',
    questionKeys: ['period'],
  },
  'ambiguous-dates': { shiftCount: 2, hours: 16, from: '2027-04-03', questionKeys: ['dateOrder'] },
  'one-bad-row': { shiftCount: 2, hours: 16, from: '2027-02-26', skipReasons: ['invalidDate'] },
};

const CSV_VARIANTS = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'quoted cells': (rows) => Papa.unparse(rows, { quotes: true }),
  'upper case': (rows) => Papa.unparse(rows).toUpperCase(),
  'empty rows and columns': (rows) => Papa.unparse(rows.flatMap((row) => [[''], ['', ...row, '']])),
  'a title row': (rows) => `Roster, ward 3; printed 2026-11-20\n\n${Papa.unparse(rows, { delimiter: ';' })}`,
  'dashes in dates': (rows) => Papa.unparse(rows).replace(/(?<=\d)\/(?=\d)/g, '-'),
};

async function summarizeImport(content) {
  const { roster, questionKeys } = await readRoster(content);
  const { totals, changes, skipped } = await importFile(TEAM, content, { codes: CODES });
  return {
    people: roster.people.map((name) => name.toUpperCase().toLowerCase()),
    shiftCount: totals.shiftCount,
    hours: totals.minutes / 60,
    from: roster.range.from,
    restCount: changes.add.filter(({ isRest }) => isRest).length,
    leave: changes.timeOff.map(({ type, startDate, endDate }) => `${type} ${startDate} ${endDate}`),
    questionKeys,
    skipReasons: skipped.map(({ reason }) => reason),
  };
}

describe.each(Object.entries(EXPECTED_SUMMARIES))('%s', (name, summary) => {
  const expected = { ...EMPTY_SUMMARY, ...summary };

  it.each(['csv', 'xlsx'])('imports as %s', async (extension) => {
    expect(await summarizeImport(loadFixture(`${name}.${extension}`))).toEqual(expected);
  });

  it.each(Object.entries(CSV_VARIANTS))('imports with %s', async (_, writeVariant) => {
    const text = String(loadFixture(`${name}.csv`));
    const rows = Papa.parse(text, { delimiter: text.includes(';') ? ';' : ',' }).data;
    expect(await summarizeImport(writeVariant(rows))).toEqual(expected);
  });
});

it('reads work.ics in the device time zone', async () => {
  expect((await readRoster(loadFixture('work.ics'))).lines).toEqual([
    '2027-03-22 06:00-14:00 Matin',
    '2027-03-29 06:00-14:00 Matin',
    '2027-04-12 06:00-14:00 Matin',
    '2027-04-01 22:00-06:00 Nuit',
    '2027-04-05 [Congé payé]',
    '2027-04-06 [Congé payé]',
  ]);
});
