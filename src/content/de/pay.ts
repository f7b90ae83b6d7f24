import type { Catalogue } from '../catalogue';

export default {
  category: {
    base: 'Grundlohn',
    night: 'Nacht',
    saturday: 'Samstag',
    sunday: 'Sonntag',
    holiday: 'Feiertag',
    overtime: 'Überstunden',
  },
} satisfies Catalogue['pay'];
