import type { Catalogue } from '../catalogue';

export default {
  title: 'Disponibilità',
  caption: 'Chi può lavorare quando, e le preferenze',
  weekdays: 'Non può lavorare di',
  templates: 'Fa questi turni',
  unlimited: 'Senza limite',
  never: 'Mai',
  atMost: 'Massimo {{times}} a settimana',
  dates: 'Date e preferenze',
  noDates: 'Segna una data impossibile, o una preferenza a favore o contro un turno.',
  addDate: 'Aggiungi una data',
  pastDate: 'Scegli oggi o una data successiva.',
  kind: {
    cannot: 'Non può lavorare',
    against: 'Preferisce di no',
    for: 'Vorrebbe lavorare',
  },
  anyShift: 'Qualsiasi turno',
  cannotHint: 'Il riempimento automatico non mette turni in questa data.',
  wishHint: 'Il riempimento automatico la rispetta se organico e ore lo permettono.',
  saved: 'Disponibilità salvata',
  conflict: {
    unavailableDay: 'Non disponibile in questo giorno.',
    excludedTemplate: 'Non disponibile per questo turno.',
    templateLimit: 'Più turni di questo tipo in una settimana di quanto concordato.',
  },
} satisfies Catalogue['availability'];
