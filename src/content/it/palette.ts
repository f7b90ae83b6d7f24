import type { Catalogue } from '../catalogue';

export default {
  title: 'Colore',
  green: 'Verde',
  orange: 'Arancione',
  indigo: 'Indaco',
  grey: 'Grigio',
  red: 'Rosso',
  pink: 'Rosa',
  purple: 'Viola',
  blue: 'Blu',
  teal: 'Turchese',
  lime: 'Lime',
  yellow: 'Giallo',
  brown: 'Marrone',
} satisfies Catalogue['palette'];
