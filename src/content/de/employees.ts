import type { Catalogue } from '../catalogue';

export default {
  showing: 'Angezeigt: {{name}}',
  whose: 'Wen anzeigen',
  archived: 'Archiviert',
} satisfies Catalogue['employees'];
