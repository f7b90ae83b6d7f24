import type { Catalogue } from '../catalogue';

export default {
  stock: {
    morning: 'Früh',
    afternoon: 'Spät',
    night: 'Nacht',
    rest: 'Frei',
    office: 'Tagdienst',
    longDay: 'Tag 12 h',
    longNight: 'Nacht 12 h',
    wholeDay: 'Dienst 24 h',
  },
  invitation: 'Lege deine erste Vorlage an: eine Schichtart, die du mit einem Tipp einträgst.',
  addStarters: 'Früh, Spät, Nacht und Frei anlegen',
  startersAdded: 'Vorlagen angelegt. Mit dem Pinsel malst du Tage aus.',
  createOwn: 'Eigene Vorlage anlegen',
} satisfies Catalogue['templates'];
