import type { Catalogue } from '../catalogue';

export default {
  copyTitle: 'Copia una settimana',
  copyCaption: 'Ripetila nelle settimane seguenti',
  clearTitle: 'Svuota un periodo',
  clearCaption: 'Rimuovi tutti i turni tra due date',
  copyFrom: 'Copia questa settimana',
  copyTo: 'In queste settimane',
  laterWeeks: 'Mostra le settimane successive',
  copy: 'Copia i turni',
  nothingToCopy: 'In questa settimana non c’è lavoro da copiare. Scegline un’altra con le frecce.',
  nothingToClear: 'In questo periodo non ci sono turni.',
  clear_one: 'Rimuovi {{count}} turno',
  clear_other: 'Rimuovi {{count, number}} turni',
  cleared_one: '{{count}} turno rimosso',
  cleared_other: '{{count, number}} turni rimossi',
} satisfies Catalogue['bulk'];
