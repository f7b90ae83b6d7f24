import type { Catalogue } from '../catalogue';

export default {
  stock: {
    morning: 'Matin',
    afternoon: 'Après-midi',
    night: 'Nuit',
    rest: 'Repos',
    office: 'Journée',
    longDay: 'Jour 12 h',
    longNight: 'Nuit 12 h',
    wholeDay: 'Garde 24 h',
  },
  invitation: 'Créez votre premier modèle : un type de poste à placer d’un geste.',
  addStarters: 'Ajouter Matin, Après-midi, Nuit et Repos',
  startersAdded: 'Modèles ajoutés. Touchez le pinceau pour peindre vos jours.',
  createOwn: 'Créer un modèle',
} satisfies Catalogue['templates'];
