import type { Catalogue } from '../catalogue';

export default {
  view: 'Vista',
  addShift: 'Añadir turno',
  newShift: 'Nuevo turno',
  addTimeOff: 'Ausencia',
  paint: 'Pintar días',
  tapDays: 'Toca los días',
  brush: 'Pincel',
  erase: 'Borrar',
  planAhead: 'Planificar',
  chooseRotation: 'Elegir una rotación',
  nothingPlanned: 'Nada planificado',
  emptyDay: 'No hay nada planificado para este día.',
  displaced: 'No cuenta: ausencia',
  overlaps: 'Se solapa con otro turno',
  tail: 'Desde el día anterior, hasta las {{time}}',
  break: '{{duration}} de pausa',
  due: 'Vence: {{title}}',
  noteDue: 'Nota que vence',
  leave: {
    vacation: 'Vac.',
    sick: 'Baja',
    permit: 'Perm.',
  },
  painted: 'Días guardados',
  undoLast: 'Deshacer último',
} satisfies Catalogue['calendar'];
