import type { Catalogue } from '../catalogue';

export default {
  title: 'Organico',
  caption: 'Persone necessarie per turno',
  intro: 'Quante persone servono per ogni turno? Più e meno cambiano tutta la settimana.',
  takeFrom: 'Usa i numeri del {{week}}',
  more: '{{name}}: uno in più ogni giorno',
  fewer: '{{name}}: uno in meno ogni giorno',
} satisfies Catalogue['cover'];
