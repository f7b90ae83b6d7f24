import type { Catalogue } from '../catalogue';

export default {
  copyTitle: 'Woche kopieren',
  copyCaption: 'In den Folgewochen wiederholen',
  clearTitle: 'Zeitraum leeren',
  clearCaption: 'Alle Schichten zwischen zwei Daten entfernen',
  copyFrom: 'Diese Woche kopieren',
  copyTo: 'In diese Wochen',
  laterWeeks: 'Spätere Wochen anzeigen',
  copy: 'Schichten kopieren',
  nothingToCopy: 'In dieser Woche gibt es nichts zu kopieren. Wähle mit den Pfeilen eine andere.',
  nothingToClear: 'In diesem Zeitraum gibt es keine Schichten.',
  clear_one: '{{count}} Schicht entfernen',
  clear_other: '{{count, number}} Schichten entfernen',
  cleared_one: '{{count}} Schicht entfernt',
  cleared_other: '{{count, number}} Schichten entfernt',
} satisfies Catalogue['bulk'];
