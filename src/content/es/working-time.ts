import type { Catalogue } from '../catalogue';

export default {
  off: 'sin límite',
  weekendsOf: '{{weekends}} de {{window}}',
  limitChange: '{{rule}}: {{after}} en vez de {{before}}',
  rules: {
    minRestHours: 'Descanso entre jornadas',
    maxDaysInRow: 'Máximo de días seguidos',
    maxWeeklyHours: 'Máximo de horas por semana',
    minDaysInRow: 'Mínimo de días seguidos',
    minDaysOffInRow: 'Mínimo de días libres seguidos',
    maxWeekends: 'Máximo de fines de semana',
  },
  noRest: 'Sin descanso',
  shortRest: 'Solo {{duration}} de descanso',
  namedShift: 'turno {{name}} del {{weekday}}',
  customShift: 'turno del {{weekday}}',
  restBefore: '{{rest}} antes del {{shift}} a las {{time}}.',
  restAfter: '{{rest}} después del {{shift}}, que termina a las {{time}}.',
  breach: {
    maxDaysInRow_one: 'Más de {{count}} día de trabajo seguido.',
    maxDaysInRow_other: 'Más de {{count}} días de trabajo seguidos.',
    maxWeeklyHours: '{{hours}} en una semana. El límite es {{limit}}.',
    minDaysInRow_one: 'Un solo día de trabajo. El mínimo es {{limit}} seguidos.',
    minDaysInRow_other: 'Solo {{count}} días de trabajo seguidos. El mínimo es {{limit}}.',
    minDaysOffInRow_one: 'Un solo día libre. El mínimo es {{limit}} seguidos.',
    minDaysOffInRow_other: 'Solo {{count}} días libres seguidos. El mínimo es {{limit}}.',
    maxWeekends_one: '{{count}} fin de semana trabajado en {{window}} semanas. El límite es {{limit}}.',
    maxWeekends_other: '{{count}} fines de semana trabajados en {{window}} semanas. El límite es {{limit}}.',
  },
} satisfies Catalogue['workingTime'];
