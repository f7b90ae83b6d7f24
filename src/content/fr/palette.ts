import type { Catalogue } from '../catalogue';

export default {
  title: 'Couleur',
  green: 'Vert',
  orange: 'Orange',
  indigo: 'Indigo',
  grey: 'Gris',
  red: 'Rouge',
  pink: 'Rose',
  purple: 'Violet',
  blue: 'Bleu',
  teal: 'Turquoise',
  lime: 'Vert clair',
  yellow: 'Jaune',
  brown: 'Marron',
} satisfies Catalogue['palette'];
