import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { AWKWARD_TEXTS, rosterSaying, septemberRoster, wordingFor } from '../../../../test/rosters';
import { writeCsv } from './write-csv';

const csvOf = async (roster, tag = 'en-GB') => writeCsv(roster, { wording: await wordingFor(tag) });

describe('the CSV', () => {
  it('has a byte order mark, a head and one row for each shift', async () => {
    expect((await csvOf(septemberRoster())).split('\r\n')).toEqual([
      '\uFEFFDate,Employee,Shift,Start,End,Break (min),Hours,Type,Note',
      '2026-09-02,Dana,,07:00,07:00,0,24,Work,',
      '2026-09-02,Me,Night,22:00,06:00,30,7.5,Work,Bring keys',
      '2026-09-03,Me,Rest,,,,0,Rest,',
      '2026-09-06,Me,,08:00,18:00,0,10,Work,',
      '',
    ]);
  });

  it.each([
    ['it', ';30;7,5;'],
    ['de', ';30;7,5;'],
    ['es', ';30;7,5;'],
    ['fr', ';30;7,5;'],
    ['de-CH', ';30;7.5;'],
    ['es-MX', ',30,7.5,'],
  ])('is punctuated as Excel expects in %s', async (tag, expected) => {
    expect(await csvOf(septemberRoster(), tag)).toContain(expected);
  });

  it.each([
    ['en-GB', 'a;=1+1'],
    ['de', 'a,=1+1'],
    ['de', 'a\t=1+1'],
  ])('quotes another region’s separator in %s', async (tag, text) => {
    expect(await csvOf(rosterSaying(text), tag)).toContain(`"${text}"`);
  });

  it.each(AWKWARD_TEXTS)('keeps %j as text', async (text) => {
    const [row] = Papa.parse(await csvOf(rosterSaying(text)), { header: true, delimiter: ',' }).data;
    for (const cell of [row.Employee, row.Shift, row.Note]) {
      expect(cell).not.toMatch(/^[=+\-@]/);
      expect(cell.replace(/^'/, '')).toBe(text);
    }
  });
});
