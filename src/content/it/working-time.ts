import type { Catalogue } from '../catalogue';

export default {
  off: 'nessun limite',
  weekendsOf: '{{weekends}} su {{window}}',
  limitChange: '{{rule}}: {{after}} invece di {{before}}',
  rules: {
    minRestHours: 'Riposo tra giorni di lavoro',
    maxDaysInRow: 'Massimo di giorni di fila',
    maxWeeklyHours: 'Massimo di ore a settimana',
    minDaysInRow: 'Minimo di giorni di fila',
    minDaysOffInRow: 'Minimo di giorni liberi di fila',
    maxWeekends: 'Massimo di weekend',
  },
  noRest: 'Nessun riposo',
  shortRest: 'Solo {{duration}} di riposo',
  namedShift: 'turno {{name}} di {{weekday}}',
  customShift: 'turno di {{weekday}}',
  restBefore: '{{rest}} prima del {{shift}} alle {{time}}.',
  restAfter: '{{rest}} dopo il {{shift}}, che finisce alle {{time}}.',
  breach: {
    maxDaysInRow_one: 'Più di {{count}} giorno di lavoro di fila.',
    maxDaysInRow_other: 'Più di {{count}} giorni di lavoro di fila.',
    maxWeeklyHours: '{{hours}} in una settimana. Il limite è {{limit}}.',
    minDaysInRow_one: 'Un solo giorno di lavoro. Il minimo è {{limit}} di fila.',
    minDaysInRow_other: 'Solo {{count}} giorni di lavoro di fila. Il minimo è {{limit}}.',
    minDaysOffInRow_one: 'Un solo giorno libero. Il minimo è {{limit}} di fila.',
    minDaysOffInRow_other: 'Solo {{count}} giorni liberi di fila. Il minimo è {{limit}}.',
    maxWeekends_one: '{{count}} weekend di lavoro in {{window}} settimane. Il limite è {{limit}}.',
    maxWeekends_other: '{{count}} weekend di lavoro in {{window}} settimane. Il limite è {{limit}}.',
  },
} satisfies Catalogue['workingTime'];
