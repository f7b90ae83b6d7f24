import type { Catalogue } from '../catalogue';

export default {
  copyTitle: 'Copiar una semana',
  copyCaption: 'Repítela en las semanas siguientes',
  clearTitle: 'Vaciar un periodo',
  clearCaption: 'Quita todos los turnos entre dos fechas',
} satisfies Catalogue['bulk'];
