import type { Catalogue } from '../catalogue';

export default {
  timeOff: 'Congés, maladie et absences',
  pending_one: '{{count}} demande en attente',
  pending_other: '{{count}} demandes en attente',
  notes_zero: 'Notes et listes',
  notes_one: '{{count}} note',
  notes_other: '{{count}} notes',
  templates_zero: 'Aucun pour l’instant',
  templates_one: '{{count}} modèle',
  templates_other: '{{count}} modèles',
  holidays_zero: 'Aucun pour l’instant',
  holidays_one: '{{count}} jour férié',
  holidays_other: '{{count}} jours fériés',
  export: 'PDF, classeur, agenda, fichier de postes',
  import: 'Un fichier de postes ou le planning de l’employeur',
  settings: 'Contrat, rappels, langue, sauvegarde',
} satisfies Catalogue['more'];
