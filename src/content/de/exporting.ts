import type { Catalogue } from '../catalogue';

export default {
  roster: 'Dienstplan',
  summary: 'Übersicht',
  shifts: 'Schichten',
  total: 'Gesamt',
  column: {
    break: 'Pause (Min.)',
    hours: 'Stunden',
    overtime: 'Überstunden',
    restDays: 'Ruhetage',
    grossPay: 'Bruttolohn',
    withoutRate: 'Ohne Stundenlohn',
    inHours: '{{name}} (h)',
    inDays: '{{name}} (Tage)',
  },
  categoriesNote: 'Nacht-, Wochenend-, Feiertags- und Überstunden sind in den Stunden enthalten.',
  amountsNote: 'Die Beträge sind Schätzungen, ohne Steuern und bezahlte Abwesenheit.',
  print: {
    atWork: 'Im Dienst',
    nextDay: 'endet am nächsten Tag',
    asOf: 'Stand: {{moment}}',
  },
} satisfies Catalogue['exporting'];
