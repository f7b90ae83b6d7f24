import type { Catalogue } from '../catalogue';

export default {
  caption: 'Wochenmuster und Schichtfolgen',
  weekly: 'Wochenmuster',
  weeklyCaption: 'Jede Woche dieselben Schichten',
} satisfies Catalogue['patterns'];
