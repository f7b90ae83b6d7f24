import readExcelFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '@/content/languages';
import { payTermsOf } from '@/models/pay/pay-terms';
import { aShiftOf, ME, NIGHT } from '../../../../test/builders';
import { AWKWARD_TEXTS, DANA, rosterSaying, septemberRoster, wordingFor } from '../../../../test/rosters';
import { writeWorkbook } from './write-workbook';

async function sheetsOf(roster, { tag = 'en-GB', ...options } = {}) {
  const bytes = await writeWorkbook(roster, { wording: await wordingFor(tag), ...options });
  const [shifts, grid, [head, ...rows]] = (await readExcelFile(Buffer.from(bytes))).map(({ data }) => data);
  const summary = rows.map((row) => Object.fromEntries(head.map((title, column) => [title, row[column]])));
  return { shifts, grid, summary };
}

const paidSaturdayNight = () =>
  septemberRoster({
    employees: [
      {
        ...ME,
        pay: { ...payTermsOf(ME), rates: [{ from: '2026-01-01', perHour: 20 }], nightPct: 25, sundayPct: 50 },
      },
      DANA,
    ],
    shifts: [aShiftOf(NIGHT, '2026-09-05'), aShiftOf(NIGHT, '2026-09-01', { employeeId: DANA.id })],
  });

describe('the workbook', () => {
  it.each(LANGUAGES)('has typed dates, times and hours in %s', async (tag) => {
    const { shifts } = await sheetsOf(septemberRoster(), { tag });
    const [date, employee, name, start, end, ...rest] = shifts[2];
    expect([date, employee, name, ...rest]).toEqual([
      new Date('2026-09-02'),
      'Me',
      'Night',
      30,
      7.5,
      (await wordingFor(tag)).t('exporting.column.work'),
      'Bring keys',
    ]);
    expect([start, end].map((time) => Math.round((time - new Date('1899-12-30')) / 60_000))).toEqual([
      22 * 60,
      6 * 60,
    ]);
  });

  it('has a grid for each week, which does not say why someone is absent', async () => {
    const { grid } = await sheetsOf(septemberRoster());
    expect(grid).toContainEqual([
      'Me',
      null,
      null,
      'Night\n22:00 – 06:00',
      'Rest',
      null,
      null,
      'Shift\n08:00 – 18:00',
      17.5,
    ]);
    expect(grid).toContainEqual(['Dana', null, 'Absent', 'Absent', null, null, null, null, 0]);
  });

  it('sums up each person, and says nothing of pay until a rate is set', async () => {
    const [me, dana, total] = (await sheetsOf(septemberRoster(), { withAmounts: true })).summary;
    expect(me).toMatchObject({ Employee: 'Me', Hours: 17.5, 'Overtime (h)': 2 });
    expect(dana).toMatchObject({ Hours: 24, 'Sick leave (days)': 2 });
    expect(total).toEqual({
      Employee: 'Total',
      Shifts: 3,
      Hours: 41.5,
      'Overtime (h)': 18,
      'Rest days': 5,
      'Vacation (days)': 0,
      'Sick leave (days)': 2,
      'Permit (h)': 0,
    });
  });

  it('gives hours by pay category, and no amounts unasked', async () => {
    const [me] = (await sheetsOf(paidSaturdayNight())).summary;
    expect(me).toMatchObject({ 'Night (h)': 8, 'Saturday (h)': 2, 'Sunday (h)': 6, 'Holiday (h)': 0 });
    expect(Object.keys(me).join()).not.toContain('EUR');
  });

  it('gives amounts when asked, and none for someone without a rate', async () => {
    const [me, dana, total] = (await sheetsOf(paidSaturdayNight(), { withAmounts: true })).summary;
    expect(me).toMatchObject({
      'Base (EUR)': 160,
      'Night (EUR)': 40,
      'Sunday (EUR)': 60,
      'Gross pay (EUR)': 260,
    });
    expect(dana).toMatchObject({ 'Gross pay (EUR)': null, 'Without a rate (h)': 8 });
    expect(total['Gross pay (EUR)']).toBe(260);
  });

  it('can hold leave alone', async () => {
    const { shifts, summary } = await sheetsOf(septemberRoster({ shifts: [] }));
    expect(shifts).toHaveLength(1);
    expect(summary[1]['Sick leave (days)']).toBe(2);
  });

  it.each(AWKWARD_TEXTS)('keeps %j as text', async (text) => {
    const { shifts, summary } = await sheetsOf(rosterSaying(text));
    expect([shifts[1][1], shifts[1][2], shifts[1][8], summary[0].Employee]).toEqual([text, text, text, text]);
  });
});
