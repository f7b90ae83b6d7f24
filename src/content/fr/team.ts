import type { Catalogue } from '../catalogue';

export default {
  isOff: 'Le mode équipe permet de planifier la semaine de plusieurs personnes à la fois.',
  turnOn: 'Activer le mode équipe',
  importRoster: 'Importer un planning',
  send: 'Envoyer la semaine',
  addPeople: 'Ajouter votre équipe',
  hoursOf: '{{name}} : {{worked}} sur {{contract}}',
  cover: 'Effectif',
  covered: 'effectif complet',
  short_one: '{{name}} : il manque {{count}} personne',
  short_other: '{{name}} : il manque {{count}} personnes',
  editShift: 'Modifier {{name}}',
  secondShift: 'Autre poste',
  otherTimes: 'Autres horaires',
  clearDay: 'Vider le jour',
  warnings_one: '{{count}} alerte',
  warnings_other: '{{count}} alertes',
  fill_zero: 'Remplissage auto',
  fill_one: 'Pourvoir {{count}} poste',
  fill_other: 'Pourvoir {{count}} postes',
  setCover: 'Définir l’effectif',
} satisfies Catalogue['team'];
