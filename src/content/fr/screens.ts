import type { Catalogue } from '../catalogue';

export default {
  calendar: 'Calendrier',
  today: 'Ce jour',
  team: 'Équipe',
  stats: 'Stats',
  more: 'Plus',
  timeOff: 'Absences',
  board: 'Tableau',
  templates: 'Modèles',
  patterns: 'Roulements',
  holidays: 'Jours fériés',
  export: 'Exporter',
  import: 'Importer',
  settings: 'Réglages',
  notFoundTitle: 'Page introuvable',
  notFound: 'Il n’y a rien à cette adresse.',
  toCalendar: 'Aller au calendrier',
} satisfies Catalogue['screens'];
