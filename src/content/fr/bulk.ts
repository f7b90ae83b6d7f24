import type { Catalogue } from '../catalogue';

export default {
  copyTitle: 'Copier une semaine',
  copyCaption: 'La répéter les semaines suivantes',
  clearTitle: 'Vider une période',
  clearCaption: 'Retirer tous les postes entre deux dates',
  copyFrom: 'Copier cette semaine',
  copyTo: 'Vers ces semaines',
  laterWeeks: 'Afficher les semaines suivantes',
  copy: 'Copier les postes',
  nothingToCopy: 'Cette semaine n’a aucun poste à copier. Choisissez-en une autre avec les flèches.',
  nothingToClear: 'Il n’y a aucun poste sur cette période.',
  clear_one: 'Retirer {{count}} poste',
  clear_other: 'Retirer {{count, number}} postes',
  cleared_one: '{{count}} poste retiré',
  cleared_other: '{{count, number}} postes retirés',
} satisfies Catalogue['bulk'];
