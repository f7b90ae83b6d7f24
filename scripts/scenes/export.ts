import type { PlannerData } from '@/models/planner-data';
import { tap, type Scene } from '../browser/scene';

const SENT_TO = 'sent-to';

/** Gives the first employee an id that an address can name. */
function withKnownId(data: PlannerData): PlannerData {
  const id = data.employees[0]?.id ?? SENT_TO;
  return JSON.parse(JSON.stringify(data).replaceAll(id, SENT_TO)) as PlannerData;
}

export default [
  {
    name: 'export-solo',
    path: '/export',
    data: 'solo',
    adjust: (data) => ({ ...data, settings: { ...data.settings, proUnlocked: false } }),
  },
  { name: 'export-team', path: '/export', data: 'team' },
  { name: 'export-empty', path: '/export', data: 'empty' },
  { name: 'export-too-long', path: '/export?from=2001-01-01&to=2027-01-31', data: 'empty' },
  {
    name: 'export-employees',
    path: '/export',
    data: 'team',
    act: (page) =>
      page
        .getByTestId('export-employees')
        .click()
        .then(() => tap(page, 'Dana', 'checkbox')),
  },
  {
    name: 'send-everyone',
    path: '/send',
    data: 'team',
    act: (page, t) => tap(page, t('exporting.send.fileTo', { name: 'Dana' })),
  },
  {
    name: 'send-one',
    path: `/send?employee=${SENT_TO}&from=2027-01-11&to=2027-01-24`,
    data: 'team',
    adjust: withKnownId,
  },
  { name: 'send-empty', path: '/send', data: 'empty' },
] satisfies Scene[];
