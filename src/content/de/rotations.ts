import type { Catalogue } from '../catalogue';

export default {
  title: 'Schichtfolge',
  caption: 'Ein Zyklus wie 4 Tage Arbeit, 4 frei',
} satisfies Catalogue['rotations'];
