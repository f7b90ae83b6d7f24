import type { Catalogue } from '../catalogue';

export default {
  view: 'Vista',
  addShift: 'Aggiungi turno',
  newShift: 'Nuovo turno',
  addTimeOff: 'Assenza',
  paint: 'Colora i giorni',
  tapDays: 'Tocca i giorni',
  brush: 'Pennello',
  erase: 'Gomma',
  planAhead: 'Pianifica',
  chooseRotation: 'Scegli una rotazione',
  nothingPlanned: 'Niente in programma',
  emptyDay: 'Niente in programma per questo giorno.',
  displaced: 'Non conteggiato: assenza',
  overlaps: 'Si sovrappone a un altro turno',
  tail: 'Dal giorno prima, fino alle {{time}}',
  break: '{{duration}} di pausa',
  due: 'In scadenza: {{title}}',
  noteDue: 'Nota in scadenza',
  leave: {
    vacation: 'Ferie',
    sick: 'Mal.',
    permit: 'Perm.',
  },
  painted: 'Giorni salvati',
  undoLast: 'Annulla l’ultimo',
} satisfies Catalogue['calendar'];
