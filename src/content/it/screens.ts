import type { Catalogue } from '../catalogue';

export default {
  calendar: 'Calendario',
  today: 'Oggi',
  team: 'Team',
  stats: 'Statistiche',
  more: 'Altro',
  timeOff: 'Assenze',
  board: 'Bacheca',
  templates: 'Modelli',
  patterns: 'Schemi',
  holidays: 'Festività',
  export: 'Esporta',
  import: 'Importa',
  settings: 'Impostazioni',
  notFoundTitle: 'Pagina non trovata',
  notFound: 'A questo indirizzo non c’è nulla.',
  toCalendar: 'Vai al calendario',
} satisfies Catalogue['screens'];
