import type { Catalogue } from '../catalogue';

export default {
  title: 'Aperçu',
  added: 'Ajoutés',
  replaced: 'Remplacés',
  removed: 'Retirés',
  skipped: 'Ignorés',
  restDays_one: '{{count}} jour de repos',
  restDays_other: '{{count}} jours de repos',
  timeOff_one: '{{count}} absence',
  timeOff_other: '{{count}} absences',
  newTemplates: 'Nouveaux modèles : {{names}}',
  newPeople: 'Nouvelles personnes : {{names}}',
  onLeave_one: '{{count}} poste tombe pendant une absence acceptée et ne compte pas.',
  onLeave_other: '{{count}} postes tombent pendant une absence acceptée et ne comptent pas.',
  conflict: 'Jours qui ont déjà un poste',
  skip: 'Ignorer',
  overwrite: 'Remplacer',
} satisfies Catalogue['preview'];
