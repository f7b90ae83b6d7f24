import type { Catalogue } from '../catalogue';

export default {
  timeOff: 'Urlaub, Krankheit, Freistellung',
  pending_one: '{{count}} offener Antrag',
  pending_other: '{{count}} offene Anträge',
  notes_zero: 'Notizen und Checklisten',
  notes_one: '{{count}} Notiz',
  notes_other: '{{count}} Notizen',
  templates_zero: 'Noch keine',
  templates_one: '{{count}} Vorlage',
  templates_other: '{{count}} Vorlagen',
  holidays_zero: 'Noch keine',
  holidays_one: '{{count}} Feiertag',
  holidays_other: '{{count}} Feiertage',
  export: 'PDF, Tabelle, Kalender, Schichtdatei',
  import: 'Schichtdatei oder Dienstplan des Arbeitgebers',
  settings: 'Vertrag, Erinnerungen, Sprache, Sicherung',
} satisfies Catalogue['more'];
