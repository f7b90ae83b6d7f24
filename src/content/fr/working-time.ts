import type { Catalogue } from '../catalogue';

export default {
  off: 'aucune limite',
  weekendsOf: '{{weekends}} sur {{window}}',
  limitChange: '{{rule}} : {{after}} au lieu de {{before}}',
  rules: {
    minRestHours: 'Repos entre deux journées',
    maxDaysInRow: 'Maximum de jours d’affilée',
    maxWeeklyHours: 'Maximum d’heures par semaine',
    minDaysInRow: 'Minimum de jours d’affilée',
    minDaysOffInRow: 'Minimum de jours de repos d’affilée',
    maxWeekends: 'Maximum de week-ends',
  },
  noRest: 'Aucun repos',
  shortRest: 'Seulement {{duration}} de repos',
  namedShift: 'poste {{name}} de {{weekday}}',
  customShift: 'poste de {{weekday}}',
  restBefore: '{{rest}} avant le {{shift}} à {{time}}.',
  restAfter: '{{rest}} après le {{shift}}, qui finit à {{time}}.',
  breach: {
    maxDaysInRow_one: 'Plus de {{count}} jour de travail d’affilée.',
    maxDaysInRow_other: 'Plus de {{count}} jours de travail d’affilée.',
    maxWeeklyHours: '{{hours}} en une semaine. La limite est de {{limit}}.',
    minDaysInRow_one: 'Un jour de travail isolé. Le minimum est de {{limit}} d’affilée.',
    minDaysInRow_other: 'Seulement {{count}} jours de travail d’affilée. Le minimum est de {{limit}}.',
    minDaysOffInRow_one: 'Un jour de repos isolé. Le minimum est de {{limit}} d’affilée.',
    minDaysOffInRow_other: 'Seulement {{count}} jours de repos d’affilée. Le minimum est de {{limit}}.',
    maxWeekends_one: '{{count}} week-end travaillé en {{window}} semaines. La limite est de {{limit}}.',
    maxWeekends_other: '{{count}} week-ends travaillés en {{window}} semaines. La limite est de {{limit}}.',
  },
} satisfies Catalogue['workingTime'];
