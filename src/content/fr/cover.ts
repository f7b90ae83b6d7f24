import type { Catalogue } from '../catalogue';

export default {
  title: 'Effectif',
  caption: 'Personnes nécessaires par poste',
  intro: 'Combien de personnes faut-il par poste ? Plus et moins modifient toute la semaine.',
  takeFrom: 'Reprendre les chiffres du {{week}}',
  more: '{{name}} : un de plus chaque jour',
  fewer: '{{name}} : un de moins chaque jour',
} satisfies Catalogue['cover'];
