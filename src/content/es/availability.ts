import type { Catalogue } from '../catalogue';

export default {
  title: 'Disponibilidad',
  caption: 'Quién puede y cuándo, y sus preferencias',
  weekdays: 'No puede trabajar los',
  templates: 'Hace estos turnos',
  unlimited: 'Sin límite',
  never: 'Nunca',
  atMost: 'Máximo {{times}} por semana',
  dates: 'Fechas y preferencias',
  noDates: 'Anota una fecha imposible, o una preferencia a favor o en contra de un turno.',
  addDate: 'Añadir una fecha',
  pastDate: 'Elige hoy o una fecha posterior.',
  kind: {
    cannot: 'No puede trabajar',
    against: 'Prefiere no trabajar',
    for: 'Quiere trabajar',
  },
  anyShift: 'Cualquier turno',
  cannotHint: 'El relleno automático no pone turnos en esta fecha.',
  wishHint: 'El relleno automático la respeta si la dotación y las horas lo permiten.',
  saved: 'Disponibilidad guardada',
  conflict: {
    unavailableDay: 'No está disponible este día.',
    excludedTemplate: 'No está disponible para este turno.',
    templateLimit: 'Más turnos de este tipo en una semana de lo acordado.',
  },
} satisfies Catalogue['availability'];
