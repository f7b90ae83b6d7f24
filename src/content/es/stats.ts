import type { Catalogue } from '../catalogue';

export default {
  period: 'Periodo',
  hours: 'Horas',
  soFar: '{{hours}} hasta ahora',
  shifts: 'Turnos',
  restDays: 'Días de descanso',
  empty: 'No hay turnos en este periodo. Planifica alguno y sus horas aparecerán aquí.',
  yearLocked: 'Con Pro ves todo el año: horas, horas extra y descansos, mes a mes.',
  unlock: 'Desbloquear el resumen anual',
  hoursPer: {
    day: 'Horas por día',
    month: 'Horas por mes',
  },
  tapBar: 'Toca una barra',
  overtimeShare: '{{hours}} extra',
  showList: 'Ver como lista',
  showChart: 'Ver como gráfico',
  timeAccount: 'Bolsa de horas',
  target: 'Objetivo',
  balance: 'Saldo',
  targetMeans: 'El objetivo son las horas del contrato, menos festivos y ausencias.',
  plannedWeeksOnly: 'Solo cuentan las semanas planificadas ({{range}}).',
  workload: 'Saldo frente al contrato',
  sharing: 'Noches, fines de semana y festivos',
  unsocial: {
    nights: 'Noches',
    weekends: 'Sáb, dom',
    holidays: 'Festivos',
  },
  byTemplate: 'Horas por plantilla',
  highest: 'Máximo: {{hours}}',
} satisfies Catalogue['stats'];
