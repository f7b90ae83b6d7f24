import type { Catalogue } from '../catalogue';

export default {
  caption: 'Semaines types et cycles',
  weekly: 'Semaine type',
  weeklyCaption: 'Les mêmes postes chaque semaine',
} satisfies Catalogue['patterns'];
