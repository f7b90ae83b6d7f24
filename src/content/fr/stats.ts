import type { Catalogue } from '../catalogue';

export default {
  period: 'Période',
  hours: 'Heures',
  soFar: '{{hours}} à ce jour',
  shifts: 'Postes',
  restDays: 'Jours de repos',
  empty: 'Aucun poste sur cette période. Planifiez-en et leurs heures apparaîtront ici.',
  yearLocked: 'Avec Pro, vous voyez toute l’année : heures, heures sup. et repos, mois par mois.',
  unlock: 'Débloquer les stats annuelles',
  hoursPer: {
    day: 'Heures par jour',
    month: 'Heures par mois',
  },
  tapBar: 'Touchez une barre',
  overtimeShare: '{{hours}} sup.',
  showList: 'Afficher en liste',
  showChart: 'Afficher en graphique',
  timeAccount: 'Compteur d’heures',
  target: 'Heures dues',
  balance: 'Solde',
  targetMeans: 'Les heures dues sont celles du contrat, moins les jours fériés et les absences.',
  plannedWeeksOnly: 'Seules les semaines planifiées comptent ({{range}}).',
  workload: 'Écart par rapport au contrat',
  sharing: 'Nuits, week-ends et jours fériés',
  unsocial: {
    nights: 'Nuits',
    weekends: 'Sam, dim',
    holidays: 'Fériés',
  },
  byTemplate: 'Heures par modèle',
  highest: 'Maximum : {{hours}}',
} satisfies Catalogue['stats'];
