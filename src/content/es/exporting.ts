import type { Catalogue } from '../catalogue';

export default {
  roster: 'Cuadrante',
  summary: 'Resumen',
  shifts: 'Turnos',
  total: 'Total',
  column: {
    break: 'Pausa (min)',
    hours: 'Horas',
    overtime: 'Horas extra',
    restDays: 'Días de descanso',
    grossPay: 'Salario bruto',
    withoutRate: 'Sin tarifa',
    inHours: '{{name}} (h)',
    inDays: '{{name}} (días)',
  },
  categoriesNote: 'Las horas nocturnas, de fin de semana, festivas y extra están incluidas en Horas.',
  amountsNote: 'Los importes son estimaciones, sin impuestos ni ausencias pagadas.',
  print: {
    atWork: 'Trabajan',
    nextDay: 'termina al día siguiente',
    asOf: 'Actualizado: {{moment}}',
  },
} satisfies Catalogue['exporting'];
