import type { Catalogue } from '../catalogue';

export default {
  isOff: 'Im Teammodus planst du die Woche für mehrere Personen zugleich.',
  turnOn: 'Teammodus einschalten',
  importRoster: 'Dienstplan importieren',
  send: 'Woche senden',
  addPeople: 'Team hinzufügen',
  hoursOf: '{{name}}: {{worked}} von {{contract}}',
  cover: 'Bedarf',
  covered: 'voll besetzt',
  short_one: '{{name}}: {{count}} Person fehlt',
  short_other: '{{name}}: {{count}} Personen fehlen',
  editShift: '{{name}} bearbeiten',
  secondShift: 'Weitere Schicht',
  otherTimes: 'Andere Zeiten',
  clearDay: 'Tag leeren',
  warnings_one: '{{count}} Hinweis',
  warnings_other: '{{count}} Hinweise',
  fill_zero: 'Automatisch füllen',
  fill_one: '{{count}} offene Schicht füllen',
  fill_other: '{{count}} offene Schichten füllen',
  setCover: 'Bedarf festlegen',
} satisfies Catalogue['team'];
