import type { Catalogue } from '../catalogue';

export default {
  roster: 'Piano turni',
  summary: 'Riepilogo',
  shifts: 'Turni',
  total: 'Totale',
  column: {
    break: 'Pausa (min)',
    hours: 'Ore',
    overtime: 'Straordinari',
    restDays: 'Giorni di riposo',
    grossPay: 'Paga lorda',
    withoutRate: 'Senza tariffa',
    inHours: '{{name}} (h)',
    inDays: '{{name}} (giorni)',
  },
  categoriesNote: 'Le ore notturne, del fine settimana, festive e di straordinario sono comprese in Ore.',
  amountsNote: 'Gli importi sono stime, senza imposte né assenze retribuite.',
  print: {
    atWork: 'Al lavoro',
    nextDay: 'finisce il giorno dopo',
    asOf: 'Aggiornato: {{moment}}',
  },
} satisfies Catalogue['exporting'];
