import type { Catalogue } from '../catalogue';

export default {
  copyTitle: 'Copiar una semana',
  copyCaption: 'Repítela en las semanas siguientes',
  clearTitle: 'Vaciar un periodo',
  clearCaption: 'Quita todos los turnos entre dos fechas',
  copyFrom: 'Copiar esta semana',
  copyTo: 'A estas semanas',
  laterWeeks: 'Mostrar más semanas',
  copy: 'Copiar los turnos',
  nothingToCopy: 'Esta semana no tiene trabajo que copiar. Elige otra con las flechas.',
  nothingToClear: 'No hay turnos en este periodo.',
  clear_one: 'Quitar {{count}} turno',
  clear_other: 'Quitar {{count, number}} turnos',
  cleared_one: '{{count}} turno quitado',
  cleared_other: '{{count, number}} turnos quitados',
} satisfies Catalogue['bulk'];
