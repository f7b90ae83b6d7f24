import type { Catalogue } from '../catalogue';

export default {
  promise: 'Tus turnos, horas y vacaciones. Sin cuenta, y todo se queda en este dispositivo.',
  dailyHours: 'Horas de contrato al día',
  start: 'Empezar',
} satisfies Catalogue['firstRun'];
