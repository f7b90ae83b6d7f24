import type { Catalogue } from '../catalogue';

export default {
  category: {
    base: 'Base',
    night: 'Noche',
    saturday: 'Sábado',
    sunday: 'Domingo',
    holiday: 'Festivo',
    overtime: 'Horas extra',
  },
} satisfies Catalogue['pay'];
