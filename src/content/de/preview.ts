import type { Catalogue } from '../catalogue';

export default {
  title: 'Vorschau',
  added: 'Neu',
  replaced: 'Ersetzt',
  removed: 'Entfernt',
  skipped: 'Belassen',
  restDays_one: '{{count}} freier Tag',
  restDays_other: '{{count}} freie Tage',
  timeOff_one: '{{count}} Abwesenheit',
  timeOff_other: '{{count}} Abwesenheiten',
  newTemplates: 'Neue Vorlagen: {{names}}',
  newPeople: 'Neue Personen: {{names}}',
  onLeave_one: '{{count}} Schicht fällt in eine genehmigte Abwesenheit und zählt nicht.',
  onLeave_other: '{{count}} Schichten fallen in eine genehmigte Abwesenheit und zählen nicht.',
  conflict: 'Tage, die schon eine Schicht haben',
  skip: 'Belassen',
  overwrite: 'Überschreiben',
} satisfies Catalogue['preview'];
