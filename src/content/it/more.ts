import type { Catalogue } from '../catalogue';

export default {
  timeOff: 'Ferie, malattia e permessi',
  pending_one: '{{count}} richiesta in attesa',
  pending_other: '{{count}} richieste in attesa',
  notes_zero: 'Note ed elenchi',
  notes_one: '{{count}} nota',
  notes_other: '{{count}} note',
  templates_zero: 'Ancora nessuno',
  templates_one: '{{count}} modello',
  templates_other: '{{count}} modelli',
  holidays_zero: 'Ancora nessuna',
  holidays_one: '{{count}} festività',
  holidays_other: '{{count}} festività',
  export: 'PDF, foglio di calcolo, calendario, file turni',
  import: 'Un file turni o la tabella del datore di lavoro',
  settings: 'Contratto, promemoria, lingua, backup',
} satisfies Catalogue['more'];
