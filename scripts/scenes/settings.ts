import { tap, type Scene } from '../browser/scene';

export default [
  { name: 'first-run', path: '/', data: 'fresh' },
  { name: 'more', path: '/more', data: 'team' },
  { name: 'not-found', path: '/nowhere', data: 'solo' },
  { name: 'settings', path: '/settings', data: 'empty' },
  { name: 'settings-data', path: '/settings/data', data: 'solo' },
  {
    name: 'settings-delete',
    path: '/settings/data',
    data: 'solo',
    act: (page, t) => tap(page, t('data.delete')),
  },
  { name: 'upgrade', path: '/more', data: 'empty', act: (page, t) => tap(page, t('pro.removeAds')) },
] satisfies Scene[];
