import type { Catalogue } from '../catalogue';

export default {
  category: {
    base: 'Base',
    night: 'Nuit',
    saturday: 'Samedi',
    sunday: 'Dimanche',
    holiday: 'Jour férié',
    overtime: 'Heures sup.',
  },
} satisfies Catalogue['pay'];
