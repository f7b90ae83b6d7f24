import type { Catalogue } from '../catalogue';

export default {
  title: 'Contrat',
  hoursAndLeave: 'Heures et congés',
  dailyHours: 'Heures/jour',
  weeklyHours: 'Heures/sem.',
  vacationDays: 'Jours de congé par an',
  workDays: 'Jours de travail habituels',
  noWorkDays: 'Choisissez au moins un jour.',
  overtime: 'Compter les heures sup.',
  overtimeBy: {
    day: 'Par jour',
    week: 'Par semaine',
  },
  overtimeMeans: {
    day: 'Le temps au-delà des heures du jour compte.',
    week: 'Le temps au-delà des heures de la semaine compte.',
  },
  appliesToPast: 'Les mois passés sont aussi calculés avec ces valeurs.',
  saved: 'Contrat enregistré',
  refused: 'Non enregistré. Vérifiez les champs signalés.',
} satisfies Catalogue['contract'];
