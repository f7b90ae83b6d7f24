import type { Catalogue } from '../catalogue';

export default {
  copyTitle: 'Copia una settimana',
  copyCaption: 'Ripetila nelle settimane seguenti',
  clearTitle: 'Svuota un periodo',
  clearCaption: 'Rimuovi tutti i turni tra due date',
} satisfies Catalogue['bulk'];
