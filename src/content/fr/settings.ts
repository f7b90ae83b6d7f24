import type { Catalogue } from '../catalogue';

export default {
  language: 'Langue',
  weekStart: 'La semaine commence le',
  monday: 'Lundi',
  sunday: 'Dimanche',
  teamMode: 'Mode équipe',
  teamModeCaption: 'Planifier aussi pour d’autres personnes',
  work: 'Travail',
  display: 'Affichage',
  clock: 'Format de l’heure',
  hourCycle: {
    device: 'Auto',
    h24: '24 h',
    h12: '12 h',
  },
  theme: 'Thème',
  themes: {
    system: 'Auto',
    light: 'Clair',
    dark: 'Sombre',
  },
  contract: 'Mon contrat',
  contractCaption: '{{daily}} par jour · {{weekly}} par semaine',
  yourData: 'Vos données',
  about: 'Rotalark {{version}}. Vos données restent sur cet appareil, sauf si vous partagez un fichier.',
  reminders: 'Rappels',
  remindersOff: 'Désactivés',
  rules: 'Règles de temps de travail',
  rulesCaption: 'Alertes sur le repos et les longues semaines',
} satisfies Catalogue['settings'];
