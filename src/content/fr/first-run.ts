import type { Catalogue } from '../catalogue';

export default {
  promise: 'Vos postes, vos heures et vos congés. Sans compte, et tout reste sur cet appareil.',
  dailyHours: 'Heures contractuelles par jour',
  start: 'Commencer',
} satisfies Catalogue['firstRun'];
