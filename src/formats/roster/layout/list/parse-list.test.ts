import { describe, expect, it } from 'vitest';
import { readRoster, dedent } from '../../../../../test/importing';
import { setTimeZone } from '../../../../../test/time-zones';

setTimeZone('Europe/Berlin');

const LISTS = {
  'a Deputy schedule': [
    dedent`
      Location,Area,Team Member,Start Date,Start Time,End Date,End Time,Total Meal Break,Total Rest Break,Total Time,Status,Note,Cost,Email
      Cafe,Bar,Kim Lee,2027-04-12,07:45 AM,2027-04-12,04:15 PM,0:30,0:10,8.00,Published,,120,kim@example.test`,
    ['Kim Lee 2027-04-12 07:45-16:15 -30'],
  ],
  'a Deputy timesheet': [
    dedent`
      Employee Export Code,Employee Name,Date,Start,End,Mealbreak,Total Hours,Total Cost
      E1,Kim,13/04/2027,22:00:00,06:00:00,00:45:00,7.25,210`,
    ['Kim 2027-04-13 22:00-06:00 -45'],
  ],
  'two name columns and a break in hours': [
    dedent`
      Schedule,Position,First Name,Last Name,Employee ID,Shift Start Date,Shift Start Time,Shift End Time,Paid Break,Unpaid Break,Scheduled Hours
      Main,Cook,Kim,Lee,7,"Apr 12, 2027",9:00 am,5:00 pm,0.25,0.5,7.5`,
    ['Kim Lee 2027-04-12 09:00-17:00 -30'],
  ],
  'a sheet of time off': [
    dedent`
      Member,Work Email,Start Date,Start Time,End Date,End Time,Time Off Reason,Theme Color
      Kim,k@example.test,4/13/2027,00:00,4/15/2027,00:00,Vacation,1. White
      Kim,k@example.test,4/20/2027,10:00,4/20/2027,12:00,Sick Day,1. White`,
    ['Kim 2027-04-13 [Vacation]', 'Kim 2027-04-14 [Vacation]', 'Kim 2027-04-20 permit 10:00-12:00'],
  ],
  'a German calendar export': [
    dedent`
      Betreff,Beginnt am,Beginnt um,Endet am,Endet um,Ganztägiges Ereignis
      Nacht,13.4.2027,22:00:00,14.4.2027,06:00:00,Aus
      Urlaub,15.4.2027,00:00:00,16.4.2027,00:00:00,Ein`,
    ['2027-04-13 22:00-06:00 Nacht', '2027-04-15 [Urlaub]'],
  ],
  'dates and times in one cell, with and without a zone': [
    dedent`
      user,starts_at,ends_at
      kim,2027-04-12 06:00,2027-04-12 14:00
      kim,2027-04-12T22:30:00Z,2027-04-13T06:00:00Z`,
    ['kim 2027-04-12 06:00-14:00', 'kim 2027-04-13 00:30-08:00'],
  ],
  'French mornings and afternoons': [
    dedent`
      Nom;Prénom;Jour;Date;Début matin;Fin matin;Début après-midi;Fin après-midi
      Roy;Zoé;lundi;12/04/2027;8h30;12h;14h;17h30`,
    ['Zoé Roy 2027-04-12 08:30-12:00', 'Zoé Roy 2027-04-12 14:00-17:30'],
  ],
  'Spanish dates in words and codes in place of times': [
    dedent`
      Empleado;Fecha;Hora de entrada;Hora de salida
      Inés;martes, 13 de abril de 2027;8.3;15
      Inés;mié 14 abr 2027;LIBRE;LIBRE`,
    ['Inés 2027-04-13 08:30-15:00', 'Inés 2027-04-14 [LIBRE]'],
  ],
  'a start and a duration': ['Date,Start,Hours\n2027-04-12,22:00,7.5', ['2027-04-12 22:00-05:30']],
  'a break from one time to another': [
    'Date,Start,Break start,Break end,End\n2027-04-12,09:00,12:30,13:15,17:00',
    ['2027-04-12 09:00-17:00 -45'],
  ],
  'an "All Day" column before the times': [
    'Date,Event,All Day,Start,End\n2027-04-12,Early,No,07:00,19:00',
    ['2027-04-12 07:00-19:00 Early'],
  ],
  'control characters in a cell': ['Name,Date,Shift\nKim\0,2027-04-12,N', ['Kim 2027-04-12 [N]']],
  'AM and PM columns': [
    'Date,AM In,AM Out,PM In,PM Out\n2027-04-12,08:00,12:00,13:00,17:00',
    ['2027-04-12 08:00-12:00', '2027-04-12 13:00-17:00'],
  ],
  'only codes': ['Name,Date,Shift\nKim,2027-04-12,N', ['Kim 2027-04-12 [N]']],
  'a date only on the first row of its group': [
    dedent`
      Date,Name,Time
      2027-04-12,Kim,06:00-14:00
      ,Sam,14:00-22:00
      2027-04-13,Sam,06:00-14:00
      ,Kim,14:00-22:00`,
    [
      'Kim 2027-04-12 06:00-14:00',
      'Sam 2027-04-12 14:00-22:00',
      'Sam 2027-04-13 06:00-14:00',
      'Kim 2027-04-13 14:00-22:00',
    ],
  ],
  'day numbers under a title': [
    'Stundenzettel März 2027\nTag;Von;Bis\n1;08:00;16:00\n2;08:00;16:00\nSumme;;16:00',
    ['2027-03-01 08:00-16:00', '2027-03-02 08:00-16:00'],
  ],
  'two lists side by side': [
    'Date,Start,End,,Date,Start,End\n2027-04-01,06:00,14:00,,2027-05-01,14:00,22:00',
    ['2027-04-01 06:00-14:00', '2027-05-01 14:00-22:00'],
  ],
  'people under an unrecognised header': [
    dedent`
      Date,Crew,Time
      2027-04-12,Kim,06:00-14:00
      2027-04-12,Sam,14:00-22:00
      2027-04-13,Kim,06:00-14:00
      2027-04-13,Sam,14:00-22:00`,
    [
      'Kim 2027-04-12 06:00-14:00',
      'Sam 2027-04-12 14:00-22:00',
      'Kim 2027-04-13 06:00-14:00',
      'Sam 2027-04-13 14:00-22:00',
    ],
  ],
  'a repeated header': [
    'Date,Start,End\n2027-04-12,09:00,17:00\nDate,Start,End\n2027-04-13,09:00,17:00',
    ['2027-04-12 09:00-17:00', '2027-04-13 09:00-17:00'],
  ],
  'no header': [
    'Kim,2027-04-12,09:00,17:00\nSam,2027-04-12,14:00,22:00',
    ['Kim 2027-04-12 09:00-17:00', 'Sam 2027-04-12 14:00-22:00'],
  ],
};

describe('list layout', () => {
  it.each(Object.entries(LISTS))('reads %s', async (_, [text, expectedLines]) => {
    expect(await readRoster(text)).toMatchObject({ lines: expectedLines, skipped: [], questionKeys: [] });
  });

  it.each([
    ['Kim,2027-04-12,09:00,17:00,,,', 'duplicate'],
    [',2027-04-13,09:00,17:00,,,', 'noPerson'],
    ['Kim,,09:00,17:00,,,', 'noDate'],
    ['Kim,Tue 2027-04-14,09:00,17:00,,,', 'wrongWeekday'],
    ['Kim,2027-04-15,09:00,,,,', 'invalidTimes'],
    ['Kim,2027-04-16,09:00,25:00,,,', 'invalidTimes'],
    ['Kim,2027-04-17,09:00,10:00,,60,', 'invalidBreak'],
    ['Kim,2027-04-18,09:00,17:00,,long,', 'invalidBreak'],
    ['Kim,2027-04-19,09:00,17:00,2027-04-20,,', 'invalidDuration'],
    ['Kim,2027-04-21,09:00,17:00,,,Cancelled', 'cancelled'],
  ])('skips the row %s as %s', async (row, reason) => {
    const text = `Name,Date,Start,End,End date,Break,Status\nKim,2027-04-12,09:00,17:00,,,\n${row}`;
    expect(await readRoster(text)).toMatchObject({
      lines: ['Kim 2027-04-12 09:00-17:00'],
      skipped: [`3 ${reason}`],
    });
  });

  it.each(['30', '30 min', '0:30', '00:30:00', '0.5', '0,5', '0.30', '0h30', '12:00-12:30'])(
    'reads the break %s as 30 minutes',
    async (cell) => {
      const { lines } = await readRoster(`Date;Start;End;Break\n2027-04-12;09:00;17:00;${cell}`);
      expect(lines).toEqual(['2027-04-12 09:00-17:00 -30']);
    },
  );

  it('does not join rows that meet at midnight', async () => {
    const { lines } = await readRoster('Date,Time\n2027-04-12,20:00-24:00\n2027-04-13,0:00-8:00');
    expect(lines).toEqual(['2027-04-12 20:00-00:00', '2027-04-13 00:00-08:00']);
  });
});

it('reads a start and an end that are both words', async () => {
  const { lines } = await readRoster('Date,Start,End\n2027-04-12,9am,5pm\n2027-04-13,noon,midnight');
  expect(lines).toEqual(['2027-04-12 09:00-17:00', '2027-04-13 12:00-00:00']);
});

it.each([
  ['Pause 1,Pause 2', '15,30'],
  ['Break 1,Break 2,Total break', '15,30,45'],
  ['Break (min),Break (hours)', '45,0.75'],
])('counts each break once under the headers %s', async (headers, values) => {
  const { lines } = await readRoster(`Date,Start,End,${headers}\n2027-04-12,08:00,18:00,${values}`);
  expect(lines).toEqual(['2027-04-12 08:00-18:00 -45']);
});

it.each([
  ['8.75', '08:45-16:15'],
  ['8,5', '08:30-16:15'],
  ['8.10', '08:10-16:25'],
])('reads a start of %s and an end of 16.25 as %s', async (start, expected) => {
  const { lines } = await readRoster(`Date;Start;End\n2027-04-12;${start};16.25`);
  expect(lines).toEqual([`2027-04-12 ${expected}`]);
});
