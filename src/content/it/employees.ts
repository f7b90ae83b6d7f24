import type { Catalogue } from '../catalogue';

export default {
  showing: 'Mostra: {{name}}',
  whose: 'Chi mostrare',
  archived: 'In archivio',
} satisfies Catalogue['employees'];
