import type { Catalogue } from '../catalogue';

export default {
  view: 'Vue',
  addShift: 'Ajouter un poste',
  newShift: 'Nouveau poste',
  addTimeOff: 'Absence',
  paint: 'Peindre les jours',
  tapDays: 'Touchez les jours',
  brush: 'Pinceau',
  erase: 'Gomme',
  planAhead: 'Planifier',
  chooseRotation: 'Choisir un cycle',
  nothingPlanned: 'Rien de prévu',
  emptyDay: 'Rien n’est prévu ce jour-là.',
  displaced: 'Non compté : absence',
  overlaps: 'Chevauche un autre poste',
  tail: 'Depuis la veille, jusqu’à {{time}}',
  break: '{{duration}} de pause',
  due: 'Échéance : {{title}}',
  noteDue: 'Note à échéance',
  leave: {
    vacation: 'Congé',
    sick: 'Arrêt',
    permit: 'Abs.',
  },
  painted: 'Jours enregistrés',
  undoLast: 'Annuler le dernier',
} satisfies Catalogue['calendar'];
