import { describe, expect, it } from 'vitest';
import { readRoster } from '../../../../test/importing';

const readCells = (cells, answers) =>
  readRoster(
    `Date,Shift\n${cells.map((cell, index) => `2027-04-${12 + index},"${cell}"`).join('\n')}`,
    answers,
  );
const readDates = (dates, answers) =>
  readRoster(`Date,Shift\n${dates.map((date) => `"${date}",N`).join('\n')}`, answers);
const formatContents = ({ lines }) => lines.map((line) => line.slice(11)).join(' + ');
const getDates = ({ roster }) => roster.entries.map(({ date }) => date);

describe('a cell', () => {
  it.each([
    ['9-17', '09:00-17:00'],
    ['9.30 – 17.15 Uhr', '09:30-17:15'],
    ['8,30-12,30', '08:30-12:30'],
    ['de 9 h 30 à 17 h', '09:30-17:00'],
    ['9 a 17', '09:00-17:00'],
    ['dalle 8 alle 14', '08:00-14:00'],
    ['8/14', '08:00-14:00'],
    ['08:00\n16:00', '08:00-16:00'],
    ['700-1530', '07:00-15:30'],
    ['22-6', '22:00-06:00'],
    ['22:00-06:00 (+1)', '22:00-06:00'],
    ['08:00-08:00', '08:00-08:00'],
    ['9 a.m. to 5 p.m.', '09:00-17:00'],
    ['3-11pm', '15:00-23:00'],
    ['10-6am', '22:00-06:00'],
    ['9am-5', '09:00-17:00'],
    ['noon - midnight', '12:00-00:00'],
    ['9-12,14-18', '09:00-12:00 + 14:00-18:00'],
    ['9h-12h 14h-19h', '09:00-12:00 + 14:00-19:00'],
    ['08:00-12:00 - 14:00-18:00', '08:00-12:00 + 14:00-18:00'],
    ['08:00/12:00 - 14:00/18:00', '08:00-12:00 + 14:00-18:00'],
    ['Early 2\n(06:00-14:00)', '06:00-14:00 Early 2'],
    ['9-17 (7.5h)', '09:00-17:00'],
    ['9:00-17:30 Pause 30', '09:00-17:30 -30'],
    ['9-17 (45 min break)', '09:00-17:00 -45'],
    ['9h-18h pause 12h30-14h', '09:00-18:00 -90'],
    ['Lunch 11-15', '11:00-15:00 Lunch'],
    ['K 6-14', '06:00-14:00 K'],
    ['Permesso 10:00-12:00', 'permit 10:00-12:00'],
    ['Holiday 00:00-23:59', '[Holiday]'],
    ['00:00-00:00', '[00:00-00:00]'],
    ['Ward 3-4', '[Ward 3-4]'],
    ['5pm-close', '[5pm-close]'],
  ])('%j is %s', async (cell, expected) => {
    expect(formatContents(await readCells([cell]))).toBe(expected);
  });

  it.each(['9-25', '9:75-17:00', '9-12 / 14-', '9-13 14:00', '8,15-16,15', '#N/A'])(
    '%j is skipped as invalidTimes',
    async (cell) => {
      expect(await readCells([cell, 'N'])).toMatchObject({
        lines: ['2027-04-13 [N]'],
        skipped: ['2 invalidTimes'],
      });
    },
  );
});

describe('times without AM or PM', () => {
  it('returns an hourCycle question that suggests h12', async () => {
    expect((await readCells(['9-5'])).questions.hourCycle).toMatchObject({ example: '9-5', value: 'h12' });
  });

  it('suggests h12 for a split shift whose second range restarts at 1', async () => {
    expect(formatContents(await readCells(['9-12, 1-5']))).toBe('09:00-12:00 + 13:00-17:00');
  });

  it.each([
    ['9-5', '09:00-17:00'],
    ['2-10', '14:00-22:00'],
    ['9-1, 6-10', '09:00-13:00 + 18:00-22:00'],
  ])('reads %s as %s in h12', async (cell, expected) => {
    expect(formatContents(await readCells([cell], { hourCycle: 'h12' }))).toBe(expected);
  });

  it('applies the answer h24', async () => {
    expect(formatContents(await readCells(['9-5'], { hourCycle: 'h24' }))).toBe('09:00-05:00');
  });

  it('uses h24 without a question if the file has 24-hour times', async () => {
    const result = await readCells(['2-10', '8-8', '14-22']);
    expect([formatContents(result), result.questionKeys]).toEqual([
      '02:00-10:00 + 08:00-08:00 + 14:00-22:00',
      [],
    ]);
  });
});

describe('dates', () => {
  it.each([
    '2027/4/13',
    '20270413',
    '13.04.27',
    '4-13-2027',
    '13-Apr-27',
    'Tuesday, April 13th, 2027',
    'Di., 13. April 2027',
    'mar. 13 avr. 2027',
    '2027-04-13T00:00:00',
    '4/13/2027 12:00:00 AM',
    '46490',
  ])('reads %s', async (date) => {
    expect(await readDates([date])).toMatchObject({ lines: ['2027-04-13 [N]'], questionKeys: [] });
  });

  it('derives the date order from a weekday name', async () => {
    expect(await readDates(['Thu 03/04/2027'])).toMatchObject({
      lines: ['2027-03-04 [N]'],
      questionKeys: [],
    });
  });

  it('suggests the date order that makes the dates consecutive', async () => {
    const result = await readDates(['04/01/2027', '04/02/2027', '04/03/2027']);
    expect([getDates(result)[0], result.questions.dateOrder.value]).toEqual(['2027-04-01', 'monthFirst']);
  });

  it('suggests no date order if the file uses both', async () => {
    const { questions } = await readDates(['13/04/2027', '04/25/2027', '05/06/2027']);
    expect(questions.dateOrder).toMatchObject({ example: '05/06/2027', value: undefined });
  });

  it('treats date cells as ambiguous if a spreadsheet converted only some dates', async () => {
    const result = await readDates(['2027-12-04', '13/04/2027', '15/04/2027']);
    expect([getDates(result)[0], result.questionKeys]).toEqual(['2027-04-12', ['dateOrder']]);
  });

  it('suggests the nearest year for dates without a year', async () => {
    expect(getDates(await readDates(['30 Dec', '2 Jan']))).toEqual(['2026-12-30', '2027-01-02']);
  });

  it('applies the selected year', async () => {
    expect(getDates(await readDates(['30 Dec', '2 Jan'], { period: '2027-01-01' }))).toEqual([
      '2027-12-30',
      '2028-01-02',
    ]);
  });

  it('offers only the months in which the weekdays match', async () => {
    const { questions } = await readRoster('Name,Thu 1,Fri 2,Sat 3\nKim,N,N,N');
    const months = questions.period.choices
      .map(({ value }) => value)
      .filter((value) => value.startsWith('2027'));
    expect([questions.period.value, months]).toEqual(['2027-04-01', ['2027-04-01', '2027-07-01']]);
  });

  it('returns a period question if the title contradicts the weekdays', async () => {
    expect((await readRoster('May 2027\nName,Thu 1,Fri 2,Sat 3\nKim,N,N,N')).questionKeys).toEqual([
      'period',
    ]);
  });

  it('reads the month from the file name', async () => {
    const result = await readRoster('Name,1,2,3,4,5\nKim,N', { name: 'turni_06_2027.csv' });
    expect(result).toMatchObject({ lines: ['Kim 2027-06-01 [N]'], questionKeys: [] });
  });

  it('returns a period question if a place name in the title looks like a month', async () => {
    const result = await readRoster('Hotel Mar Azul febrero 2027\nName,1,2,3,4,5\nKim,N');
    expect(result.questionKeys).toEqual(['period']);
  });

  it('reads the week of a weekday-only header from the title', async () => {
    const result = await readRoster('W/C 19/04/2027\nName,Mon,Tue,Wed\nKim,,N,');
    expect(result).toMatchObject({ lines: ['Kim 2027-04-20 [N]'], questionKeys: [] });
  });
});

it('skips a shift whose cell marks it as cancelled', async () => {
  expect(await readRoster('Name,2027-04-12,2027-04-13\nKim,9-17,9-17 (cancelled)')).toMatchObject({
    lines: ['Kim 2027-04-12 09:00-17:00'],
    skipped: ['2 cancelled'],
  });
});

it('reads unavailable hours as a code', async () => {
  const { lines } = await readRoster('Name,2027-04-12,2027-04-13\nKim,9-17,Unavailable 9-17');
  expect(lines).toEqual(['Kim 2027-04-12 09:00-17:00', 'Kim 2027-04-13 [Unavailable]']);
});
