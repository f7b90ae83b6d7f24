import type { Catalogue } from '../catalogue';

export default {
  promise: 'Deine Schichten, Stunden und Urlaubstage. Ohne Konto, und alles bleibt auf diesem Gerät.',
  dailyHours: 'Sollstunden pro Tag',
  start: 'Los geht’s',
} satisfies Catalogue['firstRun'];
