import type { Catalogue } from '../catalogue';

export default {
  title: 'Farbe',
  green: 'Grün',
  orange: 'Orange',
  indigo: 'Indigo',
  grey: 'Grau',
  red: 'Rot',
  pink: 'Pink',
  purple: 'Lila',
  blue: 'Blau',
  teal: 'Türkis',
  lime: 'Hellgrün',
  yellow: 'Gelb',
  brown: 'Braun',
} satisfies Catalogue['palette'];
