import type { Catalogue } from '../catalogue';

export default {
  isOff: 'El modo equipo permite planificar la semana de varias personas a la vez.',
  turnOn: 'Activar el modo equipo',
  importRoster: 'Importar un cuadrante',
  send: 'Enviar la semana',
  addPeople: 'Añade a tu equipo',
  hoursOf: '{{name}}: {{worked}} de {{contract}}',
  cover: 'Dotación',
  covered: 'todo cubierto',
  short_one: '{{name}}: falta {{count}} persona',
  short_other: '{{name}}: faltan {{count}} personas',
  editShift: 'Editar {{name}}',
  secondShift: 'Otro turno',
  otherTimes: 'Otro horario',
  clearDay: 'Vaciar el día',
  warnings_one: '{{count}} aviso',
  warnings_other: '{{count}} avisos',
  fill_zero: 'Autocompletar',
  fill_one: 'Cubrir {{count}} turno',
  fill_other: 'Cubrir {{count}} turnos',
  setCover: 'Definir la dotación',
} satisfies Catalogue['team'];
