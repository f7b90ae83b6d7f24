import type { Catalogue } from '../catalogue';

export default {
  title: 'Disponibilités',
  caption: 'Qui peut travailler quand, et les souhaits',
  weekdays: 'Ne peut pas travailler le',
  templates: 'Assure ces postes',
  unlimited: 'Sans limite',
  never: 'Jamais',
  atMost: 'Au plus {{times}} par semaine',
  dates: 'Dates et souhaits',
  noDates: 'Notez une date impossible, ou un souhait pour ou contre un poste.',
  addDate: 'Ajouter une date',
  pastDate: 'Choisissez aujourd’hui ou une date ultérieure.',
  kind: {
    cannot: 'Ne peut pas travailler',
    against: 'Préfère éviter',
    for: 'Souhaite travailler',
  },
  anyShift: 'Tous les postes',
  cannotHint: 'Le remplissage auto ne prévoit aucun poste à cette date.',
  wishHint: 'Le remplissage auto en tient compte si l’effectif et les heures le permettent.',
  saved: 'Disponibilités enregistrées',
  conflict: {
    unavailableDay: 'Indisponible ce jour-là.',
    excludedTemplate: 'Indisponible pour ce poste.',
    templateLimit: 'Plus de postes de ce type dans la semaine que convenu.',
  },
} satisfies Catalogue['availability'];
