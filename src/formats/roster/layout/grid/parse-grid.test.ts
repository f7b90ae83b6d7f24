import { describe, expect, it } from 'vitest';
import { datesIn, weeksIn } from '@/models/dates/date-range';
import { readRoster, dedent } from '../../../../../test/importing';

const listDays = (from, to) => Array.from({ length: to - from + 1 }, (_, offset) => from + offset).join();

const GRIDS = {
  'days down and people across': [
    dedent`
      Turni aprile 2027
      Data,Giorno,Ada,Ugo,Note
      12/04,Lunedì,8-14,14-20,inventario
      13/04,Martedì,R,8-14,
      14/04,Mercoledì,,Ferie,
      Totale,,6,12,`,
    [
      'Ada 2027-04-12 08:00-14:00',
      'Ada 2027-04-13 [R]',
      'Ugo 2027-04-12 14:00-20:00',
      'Ugo 2027-04-13 08:00-14:00',
      'Ugo 2027-04-14 [Ferie]',
    ],
  ],
  'weekday letters above day numbers': [
    dedent`
      Cuadrante abril 2027
      ,,J,V,S,D,L,M,X
      Nº,Nombre,1,2,3,4,5,6,7
      1,Inés,M,M,,,,,N`,
    ['Inés 2027-04-01 [M]', 'Inés 2027-04-02 [M]', 'Inés 2027-04-07 [N]'],
  ],
  'Tuesday written as "Mar"': [
    'Aprile 2027\nNome,Lun 12,Mar 13,Mer 14\nAda,,8-14,',
    ['Ada 2027-04-13 08:00-14:00'],
  ],
  'a start, an end, a break and the hours under each day': [
    dedent`
      ,2027-04-12,,,,2027-04-13,,,,Total
      ,Monday,,,,Tuesday,,,,
      Name,Start,Finish,Break,Hrs,Start,Finish,Break,Hrs,
      Kitchen,,,,,,,,,
      Kim,900,1730,30,8,AL,AL,,0,8
      Al,-,-,,0,14:00,22:00,,8,8`,
    [
      'Kim 2027-04-12 09:00-17:30 -30',
      'Kim 2027-04-13 [AL]',
      'Al 2027-04-12 [-]',
      'Al 2027-04-13 14:00-22:00',
    ],
  ],
  'unlabelled start, end, break and hours columns': [
    ',2027-04-12,,,,2027-04-13,,,\nKim,09:00,17:00,0:30,7:30,OFF,,,0',
    ['Kim 2027-04-12 09:00-17:00', 'Kim 2027-04-13 [OFF]'],
  ],
  'a start and an end under each person': [
    ',Kim,,Sam,\nDate,Start,End,Start,End\n2027-04-12,06:00,14:00,14:00,22:00\n2027-04-13,,,06:00,14:00',
    ['Kim 2027-04-12 06:00-14:00', 'Sam 2027-04-12 14:00-22:00', 'Sam 2027-04-13 06:00-14:00'],
  ],
  'a row for the start and one for the end': [
    dedent`
      Name,,12.04.2027,13.04.2027
      Kim,von,06:00,
      ,bis,14:00,
      ,Stunden,8,
      Sam,von,,14:00
      ,bis,,22:00`,
    ['Kim 2027-04-12 06:00-14:00', 'Sam 2027-04-13 14:00-22:00'],
  ],
  'two rows for each person': [
    'Name,2027-04-12,2027-04-13\nKim,9-13,F\n,15-19,6-14\nSam,9-13,\n,,15-19',
    [
      'Kim 2027-04-12 09:00-13:00',
      'Kim 2027-04-12 15:00-19:00',
      'Kim 2027-04-13 06:00-14:00 F',
      'Sam 2027-04-12 09:00-13:00',
      'Sam 2027-04-13 15:00-19:00',
    ],
  ],
  'shifts as headers and names in the cells': [
    'Date,Early 06:00-14:00,Night\n2027-04-12,"Kim, Sam",Ada\n2027-04-13,Kim,-',
    [
      'Kim 2027-04-12 06:00-14:00 Early',
      'Sam 2027-04-12 06:00-14:00 Early',
      'Kim 2027-04-13 06:00-14:00 Early',
      'Ada 2027-04-12 [Night]',
    ],
  ],
  'names right of the days': ['Area,2027-04-12,2027-04-13,Name\nBar,N,,Kim', ['Kim 2027-04-12 [N]']],
  'a column of departments before the names': [
    ',,2027-04-12,2027-04-13\nBar,Kim,N,\nBar,Sam,,N',
    ['Kim 2027-04-12 [N]', 'Sam 2027-04-13 [N]'],
  ],
  'stacked months, each under its title': [
    `Dezember 2026\nName,${listDays(1, 31)}\nKim,N\nJan\nFebruar 2027\nName,${listDays(1, 28)}\nKim,,F`,
    ['Kim 2026-12-01 [N]', 'Kim 2027-02-02 [F]'],
  ],
  'a month that begins in the one before': [
    `April 2027\nName,29,30,31,${listDays(1, 30)}\nKim,N,,,F`,
    ['Kim 2027-03-29 [N]', 'Kim 2027-04-01 [F]'],
  ],
  'a month calendar with a short first and last week': [
    `May 2027\nMon,Tue,Wed,Thu,Fri,Sat,Sun\n,,,,,1,2\n,,,,,E,\n${[3, 10, 17, 24].map((day) => `${listDays(day, day + 6)}\n`).join('\n')}L\n31\nN`,
    ['2027-05-01 [E]', '2027-05-24 [L]', '2027-05-31 [N]'],
  ],
  'a year planner': [`2027,${listDays(1, 31)}\nJanuary,N\nFebruary,,F`, ['2027-01-01 [N]', '2027-02-02 [F]']],
  'a row for each week': [
    'Week,Mon,Tue,Wed,Thu,Fri,Sat,Sun\n2027-04-12,E,,,,,,N\n2027-04-19,,L,,,,,\n2027-04-26,,,,,,E,',
    ['2027-04-12 [E]', '2027-04-18 [N]', '2027-04-20 [L]', '2027-05-01 [E]'],
  ],
  'numbers as codes': [
    'Name,2027-04-12,2027-04-13,2027-04-14,2027-04-15,2027-04-16\nKim,1,2,3,4,5',
    [1, 2, 3, 4, 5].map((code) => `Kim 2027-04-${11 + code} [${code}]`),
  ],
  'two codes in a cell': [
    'Name,2027-04-12,2027-04-13,2027-04-14,2027-04-15\nKim,F,N,F/N,D/O',
    [
      'Kim 2027-04-12 [F]',
      'Kim 2027-04-13 [N]',
      'Kim 2027-04-14 [F]',
      'Kim 2027-04-14 [N]',
      'Kim 2027-04-15 [D/O]',
    ],
  ],
  'a title with two dates of its own': [
    'From,2027-04-12,to,2027-04-14\nName,2027-04-12,2027-04-13,2027-04-14\nKim,,2000-0800,',
    ['Kim 2027-04-13 20:00-08:00'],
  ],
};

const GRID_WITH_LEGEND = dedent`
  Name,2027-04-12,2027-04-13,2027-04-14,2027-04-15
  Kim,F,S,N,Z

  F,Früh,06:00,14:00
  S,14:00-22:00
  "N = 22:00-06:00, Z = Urlaub"`;

describe('grid layout', () => {
  it.each(Object.entries(GRIDS))('reads %s', async (_, [text, expectedLines]) => {
    expect(await readRoster(text)).toMatchObject({ lines: expectedLines, skipped: [], questionKeys: [] });
  });

  it.each([
    ['a shift under an invalid date', 'Sam,,,6-14,', 'noDate'],
    ['unparsable times', 'Sam,6-41,,,', 'invalidTimes'],
    ['times that a spreadsheet converted to a date', 'Sam,2027-09-17,,,', 'convertedToDate'],
    ['a row without a name', ',,22-6,,', 'noPerson'],
    ['open shifts', 'Open shifts,,,,14-22', 'noPerson'],
    ['a headcount row', 'On duty,2,2,1,1', 'onlyNumbers'],
  ])('skips %s', async (_, row, reason) => {
    const text = `Name,2027-04-12,2027-04-13,2027-O4-14,2027-04-15\nKim,N,,,\nAda,,N,,\n${row}`;
    expect(await readRoster(text)).toMatchObject({
      lines: ['Kim 2027-04-12 [N]', 'Ada 2027-04-13 [N]'],
      skipped: [`4 ${reason}`],
    });
  });

  it('reports the sheet’s row number after splitting a header row', async () => {
    const text = 'Name,Mon In,Mon Out,Tue In,Tue Out,Wed In,Wed Out\nKim,09:00,25:00,09:00,17:00';
    expect((await readRoster(text)).skipped).toEqual(['2 invalidTimes']);
  });

  it('reads more stacked weeks than a week has days', async () => {
    const weeks = weeksIn({ from: '2027-01-04', to: '2027-03-28' }, 1);
    const text = weeks.map((week) => `Name,${datesIn(week)}\nKim,N,N,N,N,N,N,N`).join('\n');
    expect((await readRoster(text)).lines).toEqual(weeks.flatMap(datesIn).map((date) => `Kim ${date} [N]`));
  });

  it('does not read legend rows as people', async () => {
    expect((await readRoster(GRID_WITH_LEGEND)).roster.people).toEqual(['Kim']);
  });

  it('derives code hints from the legend', async () => {
    const { roster } = await readRoster(GRID_WITH_LEGEND);
    expect(Object.fromEntries(roster.hints)).toMatchObject({
      f: { start: '06:00', end: '14:00' },
      s: { start: '14:00', end: '22:00' },
      n: { start: '22:00', end: '06:00' },
      z: { kind: 'vacation' },
    });
  });

  it('includes empty days in the range', async () => {
    const { roster } = await readRoster('Name,2027-04-12,2027-04-13,2027-04-14\nKim,,N,');
    expect(roster.range).toEqual({ from: '2027-04-12', to: '2027-04-14' });
  });
});
