import { describe, expect, it } from 'vitest';
import { ME } from '../../../../test/builders';
import { DANA, septemberTeam, wordingFor } from '../../../../test/rosters';
import { buildRoster } from '../roster';
import { writeMessage } from './write-message';

const wording = await wordingFor('en-US', { hour12: true });
const messageFor = (employee, from, to, withNotes = false) =>
  writeMessage(buildRoster(septemberTeam(), { from, to }, [employee]), { wording, withNotes });

describe('the message', () => {
  it('lists each day and the total', () => {
    expect(messageFor(ME, '2026-09-02', '2026-09-04').split('\n')).toEqual([
      'Me · Sep 2 – 4, 2026',
      '',
      'Wed, Sep 2: Night 10:00 PM – 6:00 AM · +1 day',
      'Thu, Sep 3: Rest',
      'Fri, Sep 4: –',
      '',
      '1 shift · 7.5 h',
    ]);
  });

  it('adds notes when asked', () => {
    expect(messageFor(ME, '2026-09-02', '2026-09-02', true)).toContain('+1 day (Bring keys)\n');
  });

  it('does not say why an employee is absent', () => {
    expect(messageFor(DANA, '2026-09-08', '2026-09-08', true)).toContain('Tue, Sep 8: Absent\n');
  });
});
