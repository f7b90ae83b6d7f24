import type { Catalogue } from '../catalogue';

export default {
  title: 'Calendario del sistema',
  add: 'Añadir al calendario del sistema',
  addCaption_one: '{{count, number}} turno, siempre al día',
  addCaption_other: '{{count, number}} turnos, siempre al día',
  tooMany: 'Hasta {{max, number}} turnos a la vez. Elige menos días o personas.',
  added: 'Los turnos están en tu calendario',
  updating: 'Actualizando el calendario…',
  choose: '¿Qué calendario?',
  staysHere: 'Se queda en este dispositivo',
  maySync: 'Puede sincronizarse con {{account}}',
  whatIsWritten: 'Los eventos llevan nombres y horas, nunca notas ni salario.',
  remove: 'Quitar del calendario del sistema',
  linked_one: '{{count, number}} evento en «{{calendar}}»',
  linked_other: '{{count, number}} eventos en «{{calendar}}»',
  removeQuestion: '¿Quitar todos los eventos de Rotalark?',
  removeExplanation: 'Tus turnos en Rotalark y tus otros eventos se quedan como están.',
  removeConfirm: 'Quitar eventos',
  removed: 'Eventos quitados',
  exportInstead: 'Exportar un archivo de calendario',
  problem: {
    denied:
      'Rotalark no tiene acceso a tu calendario. Permite el acceso completo en los ajustes del sistema o exporta un archivo.',
    noCalendar:
      'Aquí no hay un calendario del sistema en el que escribir. Cualquier app de calendario puede abrir un archivo de calendario.',
    calendarGone: 'El calendario con tus turnos ya no existe. Añádelos de nuevo para elegir otro.',
    failed: 'No se pudo actualizar el calendario. Inténtalo de nuevo o exporta un archivo.',
  },
} satisfies Catalogue['systemCalendar'];
