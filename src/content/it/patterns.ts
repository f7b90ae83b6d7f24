import type { Catalogue } from '../catalogue';

export default {
  caption: 'Schemi settimanali e rotazioni',
  weekly: 'Schema settimanale',
  weeklyCaption: 'Gli stessi turni ogni settimana',
} satisfies Catalogue['patterns'];
