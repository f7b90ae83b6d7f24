import type { Catalogue } from '../catalogue';

export default {
  title: 'Rotazione',
  caption: 'Un ciclo come il turno in quinta',
} satisfies Catalogue['rotations'];
