import type { Catalogue } from '../catalogue';

export default {
  title: 'Rotación',
  caption: 'Un ciclo como 4 de trabajo y 4 libres',
} satisfies Catalogue['rotations'];
