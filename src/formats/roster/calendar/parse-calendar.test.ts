import { describe, expect, it } from 'vitest';
import { readRoster, getImportError, loadFixture } from '../../../../test/importing';
import { setTimeZone } from '../../../../test/time-zones';

setTimeZone('Europe/Paris');

const buildEvent = (lines) => `BEGIN:VEVENT\n${lines.replaceAll(' ', '\n')}\nEND:VEVENT\n`;
const buildCalendar = (...events) => `BEGIN:VCALENDAR\n${events.map(buildEvent).join('')}END:VCALENDAR`;
const MORNING = 'DTSTART:20270412T060000 DTEND:20270412T140000';

const MONDAY_AND_WEDNESDAY = `UID:a ${MORNING} RRULE:FREQ=WEEKLY;WKST=SU;BYDAY=MO,WE;UNTIL=20270414`;

describe('calendar file', () => {
  it('converts an IANA zone without a VTIMEZONE to the device zone', async () => {
    const { lines } = await readRoster(
      buildCalendar('DTSTART;TZID=America/New_York:20270313T060000 DURATION:PT8H RRULE:FREQ=DAILY;COUNT=2'),
    );
    expect(lines).toEqual(['2027-03-13 12:00-20:00', '2027-03-14 11:00-19:00']);
  });

  it('resolves a non-IANA zone through its VTIMEZONE', async () => {
    const text = String(loadFixture('work.ics'));
    const renamed = await readRoster(text.replaceAll('Europe/Paris', 'Romance Standard Time'));
    expect(renamed.lines).toEqual((await readRoster(text)).lines);
  });

  it.each([
    ['CR line breaks', '\r'],
    ['trailing spaces', '  \r\n'],
  ])('reads a file with %s', async (_, lineBreak) => {
    const text = buildCalendar('DTSTART:20270412T040000Z DTEND:20270412T120000Z').replaceAll('\n', lineBreak);
    expect((await readRoster(text)).lines).toEqual(['2027-04-12 06:00-14:00']);
  });

  it('keeps wall times across a DST transition', async () => {
    const { lines } = await readRoster(
      buildCalendar(
        'DTSTART;TZID=Europe/Paris:20270326T220000 DTEND;TZID=Europe/Paris:20270327T060000 RRULE:FREQ=DAILY;UNTIL=20270328T200000Z',
      ),
    );
    expect(lines).toEqual(['2027-03-26 22:00-06:00', '2027-03-27 22:00-06:00', '2027-03-28 22:00-06:00']);
  });

  it('moves an occurrence that has an override', async () => {
    const override = 'UID:a RECURRENCE-ID:20270414T060000 DTSTART:20270415T100000 DTEND:20270415T180000';
    const { lines } = await readRoster(buildCalendar(MONDAY_AND_WEDNESDAY, override));
    expect(lines).toEqual(['2027-04-12 06:00-14:00', '2027-04-15 10:00-18:00']);
  });

  it.each([
    ['its own zone', 'DTSTART;TZID=Asia/Tokyo:20270416T000000 DTEND;TZID=Asia/Tokyo:20270417T000000'],
    ['UTC', 'DTSTART:20270415T220000Z DTEND:20270416T220000Z'],
  ])('reads an Outlook all-day event with times in %s as a code', async (_, times) => {
    const { lines } = await readRoster(
      buildCalendar(`SUMMARY:Birthday ${times} X-MICROSOFT-CDO-ALLDAYEVENT:TRUE`),
    );
    expect(lines).toEqual(['2027-04-16 [Birthday]']);
  });

  it.each([
    ['DTSTART:20270403T140000', '2027-04-03 14:00'],
    ['DTSTART:20270403T230000Z', '2027-04-04 01:00'],
    ['DTSTART;VALUE=DATE:20270403 SUMMARY:Late\\,ICU', 'Late,ICU · 2027-04-03'],
  ])('describes the skipped event %s as %s', async (properties, expected) => {
    const { roster } = await readRoster(buildCalendar(`${properties} STATUS:CANCELLED`));
    expect(roster.skipped).toMatchObject([{ text: expected }]);
  });

  it('removes a cancelled occurrence', async () => {
    const override = 'UID:a RECURRENCE-ID:20270412T060000 DTSTART:20270412T060000 STATUS:CANCELLED';
    const { lines } = await readRoster(buildCalendar(MONDAY_AND_WEDNESDAY, override));
    expect(lines).toEqual(['2027-04-14 06:00-14:00']);
  });

  it('adds an occurrence for an RDATE', async () => {
    const { lines } = await readRoster(buildCalendar(`${MORNING} RDATE:20270430T060000`));
    expect(lines).toEqual(['2027-04-12 06:00-14:00', '2027-04-30 06:00-14:00']);
  });

  it('reads the times in the title of an all-day event', async () => {
    const { lines } = await readRoster(buildCalendar('SUMMARY:22:00-06:00 DTSTART;VALUE=DATE:20270411'));
    expect(lines).toEqual(['2027-04-11 22:00-06:00']);
  });

  it('removes the times from the title of a timed event', async () => {
    const { lines } = await readRoster(buildCalendar(`SUMMARY:Early(6-14) ${MORNING}`));
    expect(lines).toEqual(['2027-04-12 06:00-14:00 Early']);
  });

  it('truncates an unbounded rule to one year', async () => {
    const { lines, skipped } = await readRoster(buildCalendar(`${MORNING} RRULE:FREQ=WEEKLY`));
    expect([lines.length, skipped]).toEqual([53, ['2 unboundedRecurrence']]);
  });

  it.each([
    ['DTSTART:20270412T060000 DTEND:20270414T060000', 'invalidDuration'],
    ['DTSTART:20270412T140000 DTEND:20270412T060000', 'invalidDuration'],
    ['DTSTART:20270412T060000', 'noEnd'],
    ['DTSTART:20270230T060000 DURATION:PT8H', 'invalidDate'],
    ['DTSTART;TZID=Nowhere:20270412T060000 DURATION:PT8H', 'unknownZone'],
    ['SUMMARY:Early', 'noDate'],
    [`${MORNING} nonsense`, 'invalidEvent'],
    [`${MORNING} RRULE:FREQ=SECONDLY`, 'invalidRecurrence'],
    [`${MORNING} RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30`, 'invalidRecurrence'],
  ])('skips the event %s as %s', async (invalidEvent, reason) => {
    expect(await readRoster(buildCalendar(MORNING, invalidEvent))).toMatchObject({
      lines: ['2027-04-12 06:00-14:00'],
      skipped: [`6 ${reason}`],
    });
  });

  it('rejects a file above the recurrence limit', async () => {
    expect(await getImportError(buildCalendar(`${MORNING} RRULE:FREQ=DAILY;COUNT=999999`))).toEqual({
      code: 'recurrences',
    });
  });

  it('rejects a truncated file', async () => {
    expect(await getImportError(buildCalendar(MORNING, MORNING).slice(0, -40))).toEqual({ code: 'damaged' });
  });
});
