import type { Catalogue } from '../catalogue';

export default {
  period: 'Zeitraum',
  hours: 'Stunden',
  soFar: '{{hours}} bisher',
  shifts: 'Schichten',
  restDays: 'Ruhetage',
  empty: 'Keine Schichten in diesem Zeitraum. Plane welche, dann erscheinen hier die Stunden.',
  yearLocked: 'Mit Pro siehst du das ganze Jahr: Stunden, Überstunden und Ruhetage, Monat für Monat.',
  unlock: 'Jahresstatistik freischalten',
  hoursPer: {
    day: 'Stunden pro Tag',
    month: 'Stunden pro Monat',
  },
  tapBar: 'Tippe auf einen Balken',
  overtimeShare: '{{hours}} Überstunden',
  showList: 'Als Liste anzeigen',
  showChart: 'Als Diagramm anzeigen',
  timeAccount: 'Zeitkonto',
  target: 'Soll',
  balance: 'Saldo',
  targetMeans: 'Das Soll sind die Vertragsstunden ohne Feiertage und Abwesenheiten.',
  plannedWeeksOnly: 'Nur geplante Wochen zählen ({{range}}).',
  workload: 'Saldo zum Vertrag',
  sharing: 'Nächte, Wochenenden, Feiertage',
  unsocial: {
    nights: 'Nächte',
    weekends: 'Sa, So',
    holidays: 'Feiertage',
  },
  byTemplate: 'Stunden nach Vorlage',
  highest: 'Maximum: {{hours}}',
} satisfies Catalogue['stats'];
