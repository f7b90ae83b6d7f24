import type { Catalogue } from '../catalogue';

export default {
  showing: 'Mostrando: {{name}}',
  whose: 'A quién mostrar',
  archived: 'Archivado',
} satisfies Catalogue['employees'];
