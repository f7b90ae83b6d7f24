import type { Catalogue } from '../catalogue';

export default {
  title: 'Vista previa',
  added: 'Añadidos',
  replaced: 'Sustituidos',
  removed: 'Eliminados',
  skipped: 'Omitidos',
  restDays_one: '{{count}} día libre',
  restDays_other: '{{count}} días libres',
  timeOff_one: '{{count}} ausencia',
  timeOff_other: '{{count}} ausencias',
  newTemplates: 'Plantillas nuevas: {{names}}',
  newPeople: 'Personas nuevas: {{names}}',
  onLeave_one: '{{count}} turno cae en una ausencia aprobada y no cuenta.',
  onLeave_other: '{{count}} turnos caen en una ausencia aprobada y no cuentan.',
  conflict: 'Días que ya tienen un turno',
  skip: 'Omitir',
  overwrite: 'Sobrescribir',
} satisfies Catalogue['preview'];
