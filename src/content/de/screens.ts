import type { Catalogue } from '../catalogue';

export default {
  calendar: 'Kalender',
  today: 'Heute',
  team: 'Team',
  stats: 'Statistik',
  more: 'Mehr',
  timeOff: 'Abwesenheiten',
  board: 'Pinnwand',
  templates: 'Vorlagen',
  patterns: 'Schichtmuster',
  holidays: 'Feiertage',
  export: 'Export',
  import: 'Import',
  settings: 'Einstellungen',
  notFoundTitle: 'Seite nicht gefunden',
  notFound: 'Unter dieser Adresse gibt es nichts.',
  toCalendar: 'Zum Kalender',
} satisfies Catalogue['screens'];
