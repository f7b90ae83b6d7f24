import type { Catalogue } from '../catalogue';

export default {
  roster: 'Planning',
  summary: 'Récapitulatif',
  shifts: 'Postes',
  total: 'Total',
  column: {
    break: 'Pause (min)',
    hours: 'Heures',
    overtime: 'Heures sup.',
    restDays: 'Jours de repos',
    grossPay: 'Salaire brut',
    withoutRate: 'Sans taux',
    inHours: '{{name}} (h)',
    inDays: '{{name}} (jours)',
  },
  categoriesNote:
    'Les heures de nuit, de week-end, de jour férié et supplémentaires sont comprises dans Heures.',
  amountsNote: 'Les montants sont des estimations, hors impôts et congés payés.',
  print: {
    atWork: 'En poste',
    nextDay: 'finit le lendemain',
    asOf: 'État au {{moment}}',
  },
} satisfies Catalogue['exporting'];
