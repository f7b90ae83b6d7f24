import type { Catalogue } from '../catalogue';

export default {
  title: 'Color',
  green: 'Verde',
  orange: 'Naranja',
  indigo: 'Índigo',
  grey: 'Gris',
  red: 'Rojo',
  pink: 'Rosa',
  purple: 'Morado',
  blue: 'Azul',
  teal: 'Turquesa',
  lime: 'Lima',
  yellow: 'Amarillo',
  brown: 'Marrón',
} satisfies Catalogue['palette'];
