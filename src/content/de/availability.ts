import type { Catalogue } from '../catalogue';

export default {
  title: 'Verfügbarkeit',
  caption: 'Wer wann kann, und Wünsche',
  weekdays: 'Kann nicht arbeiten am',
  templates: 'Übernimmt diese Schichten',
  unlimited: 'Beliebig oft',
  never: 'Nie',
  atMost: 'Höchstens {{times}} pro Woche',
  dates: 'Termine und Wünsche',
  noDates: 'Trag einen Tag ein, der nicht geht, oder einen Wunsch für oder gegen eine Schicht.',
  addDate: 'Datum hinzufügen',
  pastDate: 'Wähle heute oder ein späteres Datum.',
  kind: {
    cannot: 'Kann nicht',
    against: 'Lieber nicht',
    for: 'Möchte arbeiten',
  },
  anyShift: 'Jede Schicht',
  cannotHint: 'Das automatische Füllen plant an diesem Tag keine Schicht.',
  wishHint: 'Das automatische Füllen erfüllt Wünsche, wenn Bedarf und Stunden es zulassen.',
  saved: 'Verfügbarkeit gespeichert',
  conflict: {
    unavailableDay: 'An diesem Tag nicht verfügbar.',
    excludedTemplate: 'Für diese Schicht nicht verfügbar.',
    templateLimit: 'Diese Schicht öfter in einer Woche als vereinbart.',
  },
} satisfies Catalogue['availability'];
