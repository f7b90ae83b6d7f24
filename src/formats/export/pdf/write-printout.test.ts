import { describe, expect, it } from 'vitest';
import { ME } from '../../../../test/builders';
import { DANA, rosterSaying, septemberRoster, septemberTeam, wordingFor } from '../../../../test/rosters';
import { buildRoster, narrowedTo } from '../roster';
import { writePrintout } from './write-printout';

const printoutOf = async (roster, { tag = 'en-GB', region = 'GB' } = {}) =>
  writePrintout(roster, { wording: await wordingFor(tag), region, now: new Date(2026, 8, 1) });

async function pagesOf(roster, options) {
  const [, ...pages] = (await printoutOf(roster, options)).html.split('<section>');
  return pages.map((page) => page.replace(/(<[^>]*>|\s)+/g, ' '));
}

describe('the printout', () => {
  it('is a calendar for one person, with times, totals, holidays and a legend', async () => {
    const [page, ...others] = await pagesOf(narrowedTo(septemberRoster(), [ME.id]));
    expect(others).toEqual([]);
    for (const text of [
      'September 2026',
      '2 shifts · 17.5 h',
      '2 22:00–06:00 +1 Night Bring keys 3 Rest',
      '15 Town fair',
      '+1 ends the next day',
    ]) {
      expect(page).toContain(text);
    }
  });

  it('skips months with nothing in them', async () => {
    const pages = await pagesOf(buildRoster(septemberTeam(), { from: '2026-01-01', to: '2026-12-31' }, [ME]));
    expect(pages).toEqual([
      expect.stringContaining('August 2026'),
      expect.stringContaining('September 2026'),
    ]);
  });

  it('is weekly grids and a page of totals for a team, in the app’s language', async () => {
    const [grids, totals] = await pagesOf(septemberRoster(), { tag: 'de' });
    expect(grids).toContain('Me 22:00–06:00 +1 Night Rest 08:00–18:00 Schicht 17,5 h');
    expect(grids).toContain('Dana Abwesend Abwesend 0 h');
    expect(totals).toContain('Gesamt 3 41,5 h 18 h 5');
  });

  it('prints notes and reasons for absence only on the user’s own calendar', async () => {
    for (const roster of [septemberRoster(), narrowedTo(septemberRoster(), [DANA.id])]) {
      expect((await printoutOf(roster)).html).not.toMatch(/sick|Flu\b|Bring keys/i);
    }
    const [own] = await pagesOf(septemberRoster({ employees: [{ ...DANA, isSelf: true }] }));
    expect(own).toContain('8 Sick leave');
  });

  it.each([
    ['US', 792, 612],
    ['DE', 842, 595],
  ])('takes the paper that is usual in %s', async (region, width, height) => {
    expect(await printoutOf(septemberRoster(), { region })).toMatchObject({ width, height });
  });

  it('keeps names and notes as text', async () => {
    const team = rosterSaying('<img src="x">&');
    for (const roster of [team, narrowedTo(team, [ME.id])]) {
      const { html } = await printoutOf(roster);
      expect(html).toContain('&lt;img src=&quot;x&quot;&gt;&amp;');
      expect(html).not.toContain('<img');
    }
  });
});
