import type { Catalogue } from '../catalogue';

export default {
  copyTitle: 'Copier une semaine',
  copyCaption: 'La répéter les semaines suivantes',
  clearTitle: 'Vider une période',
  clearCaption: 'Retirer tous les postes entre deux dates',
} satisfies Catalogue['bulk'];
