import type { Catalogue } from '../catalogue';

export default {
  category: {
    base: 'Base',
    night: 'Notte',
    saturday: 'Sabato',
    sunday: 'Domenica',
    holiday: 'Festivo',
    overtime: 'Straordinario',
  },
} satisfies Catalogue['pay'];
