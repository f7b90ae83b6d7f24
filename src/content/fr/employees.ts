import type { Catalogue } from '../catalogue';

export default {
  showing: 'Affichage : {{name}}',
  whose: 'Qui afficher',
  archived: 'Archivé',
} satisfies Catalogue['employees'];
