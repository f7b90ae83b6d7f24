import type { Catalogue } from '../catalogue';

export default {
  calendar: 'Calendario',
  today: 'Hoy',
  team: 'Equipo',
  stats: 'Resumen',
  more: 'Más',
  timeOff: 'Ausencias',
  board: 'Tablón',
  templates: 'Plantillas',
  patterns: 'Patrones',
  holidays: 'Festivos',
  export: 'Exportar',
  import: 'Importar',
  settings: 'Ajustes',
  notFoundTitle: 'Página no encontrada',
  notFound: 'No hay nada en esta dirección.',
  toCalendar: 'Ir al calendario',
} satisfies Catalogue['screens'];
