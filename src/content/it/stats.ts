import type { Catalogue } from '../catalogue';

export default {
  period: 'Periodo',
  hours: 'Ore',
  soFar: '{{hours}} finora',
  shifts: 'Turni',
  restDays: 'Giorni di riposo',
  empty: 'Nessun turno in questo periodo. Pianificane qualcuno e le ore compariranno qui.',
  yearLocked: 'Con Pro vedi tutto l’anno: ore, straordinari e riposi, mese per mese.',
  unlock: 'Sblocca le statistiche annuali',
  hoursPer: {
    day: 'Ore al giorno',
    month: 'Ore al mese',
  },
  tapBar: 'Tocca una barra',
  overtimeShare: '{{hours}} di straordinario',
  showList: 'Mostra come elenco',
  showChart: 'Mostra come grafico',
  timeAccount: 'Banca ore',
  target: 'Ore dovute',
  balance: 'Saldo',
  targetMeans: 'Le ore dovute sono quelle del contratto, meno festivi e assenze.',
  plannedWeeksOnly: 'Contano solo le settimane pianificate ({{range}}).',
  workload: 'Saldo rispetto al contratto',
  sharing: 'Notti, weekend e festivi',
  unsocial: {
    nights: 'Notti',
    weekends: 'Sab, dom',
    holidays: 'Festivi',
  },
  byTemplate: 'Ore per modello',
  highest: 'Massimo: {{hours}}',
} satisfies Catalogue['stats'];
