import { expect, it } from 'vitest';
import { aTimeOff, someData } from '../../../test/builders';
import { wordingFor } from '../../../test/rosters';
import { timeOffBadges } from './day-badges';

it('uses the sick icon for the team when every absence is sick leave', async () => {
  const data = someData({ timeOff: [aTimeOff('2026-09-02', '2026-09-02', { type: 'sick' })] });
  expect(timeOffBadges(await wordingFor('en-GB'), data, '2026-09-02')).toMatchObject([
    { icon: 'sick', text: '1' },
  ]);
});
