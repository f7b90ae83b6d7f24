import type { Catalogue } from '../catalogue';

export default {
  copyTitle: 'Woche kopieren',
  copyCaption: 'In den Folgewochen wiederholen',
  clearTitle: 'Zeitraum leeren',
  clearCaption: 'Alle Schichten zwischen zwei Daten entfernen',
} satisfies Catalogue['bulk'];
