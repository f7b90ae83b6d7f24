import type { Catalogue } from '../catalogue';

export default {
  title: 'Cycle',
  caption: 'Un cycle comme le 5x8',
} satisfies Catalogue['rotations'];
