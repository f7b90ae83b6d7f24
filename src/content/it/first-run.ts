import type { Catalogue } from '../catalogue';

export default {
  promise: 'I tuoi turni, le ore e le ferie. Senza account, e tutto resta su questo dispositivo.',
  dailyHours: 'Ore contrattuali al giorno',
  start: 'Inizia',
} satisfies Catalogue['firstRun'];
