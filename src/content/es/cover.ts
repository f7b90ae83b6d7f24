import type { Catalogue } from '../catalogue';

export default {
  title: 'Dotación',
  caption: 'Personas necesarias por turno',
  intro: '¿Cuántas personas necesita cada turno? Más y menos cambian toda la semana.',
  takeFrom: 'Usar las cifras del {{week}}',
  more: '{{name}}: uno más cada día',
  fewer: '{{name}}: uno menos cada día',
} satisfies Catalogue['cover'];
