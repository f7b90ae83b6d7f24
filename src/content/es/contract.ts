import type { Catalogue } from '../catalogue';

export default {
  title: 'Contrato',
  hoursAndLeave: 'Horas y vacaciones',
  dailyHours: 'Horas/día',
  weeklyHours: 'Horas/semana',
  vacationDays: 'Días de vacaciones al año',
  workDays: 'Días de trabajo habituales',
  noWorkDays: 'Elige al menos un día.',
  overtime: 'Contar las horas extra',
  overtimeBy: {
    day: 'Por día',
    week: 'Por semana',
  },
  overtimeMeans: {
    day: 'Cuenta el tiempo que supera las horas diarias.',
    week: 'Cuenta el tiempo que supera las horas semanales.',
  },
  appliesToPast: 'Los meses anteriores también se calculan con estos valores.',
  saved: 'Contrato guardado',
  refused: 'No se ha guardado. Revisa los campos marcados.',
} satisfies Catalogue['contract'];
