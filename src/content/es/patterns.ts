import type { Catalogue } from '../catalogue';

export default {
  caption: 'Patrones semanales y rotaciones',
  weekly: 'Patrón semanal',
  weeklyCaption: 'Los mismos turnos cada semana',
} satisfies Catalogue['patterns'];
