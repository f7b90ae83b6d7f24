import type { Catalogue } from '../catalogue';

export default {
  timeOff: 'Vacaciones, bajas y permisos',
  pending_one: '{{count}} solicitud pendiente',
  pending_other: '{{count}} solicitudes pendientes',
  notes_zero: 'Notas y listas',
  notes_one: '{{count}} nota',
  notes_other: '{{count}} notas',
  templates_zero: 'Aún no hay',
  templates_one: '{{count}} plantilla',
  templates_other: '{{count}} plantillas',
  holidays_zero: 'Aún no hay',
  holidays_one: '{{count}} festivo',
  holidays_other: '{{count}} festivos',
  export: 'PDF, hoja de cálculo, calendario, archivo de turnos',
  import: 'Un archivo de turnos o el cuadrante de tu empresa',
  settings: 'Contrato, avisos, idioma, copia',
} satisfies Catalogue['more'];
