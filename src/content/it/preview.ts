import type { Catalogue } from '../catalogue';

export default {
  title: 'Anteprima',
  added: 'Aggiunti',
  replaced: 'Sostituiti',
  removed: 'Rimossi',
  skipped: 'Saltati',
  restDays_one: '{{count}} giorno di riposo',
  restDays_other: '{{count}} giorni di riposo',
  timeOff_one: '{{count}} assenza',
  timeOff_other: '{{count}} assenze',
  newTemplates: 'Nuovi modelli: {{names}}',
  newPeople: 'Nuove persone: {{names}}',
  onLeave_one: '{{count}} turno cade in un’assenza approvata e non conta.',
  onLeave_other: '{{count}} turni cadono in un’assenza approvata e non contano.',
  conflict: 'Giorni che hanno già un turno',
  skip: 'Salta',
  overwrite: 'Sovrascrivi',
} satisfies Catalogue['preview'];
