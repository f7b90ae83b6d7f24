export default {
  roster: 'Roster',
  summary: 'Summary',
  shifts: 'Shifts',
  total: 'Total',
  column: {
    break: 'Break (min)',
    hours: 'Hours',
    overtime: 'Overtime',
    restDays: 'Rest days',
    grossPay: 'Gross pay',
    withoutRate: 'Without a rate',
    inHours: '{{name}} (h)',
    inDays: '{{name}} (days)',
  },
  categoriesNote: 'Night, weekend, holiday and overtime hours are included in Hours.',
  amountsNote: 'Amounts are estimates, without tax or paid leave.',
  print: {
    atWork: 'At work',
    nextDay: 'ends the next day',
    asOf: 'As of {{moment}}',
  },
} as const;
