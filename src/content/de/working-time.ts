import type { Catalogue } from '../catalogue';

export default {
  off: 'keine Grenze',
  weekendsOf: '{{weekends}} von {{window}}',
  limitChange: '{{rule}}: {{after}} statt {{before}}',
  rules: {
    minRestHours: 'Ruhezeit zwischen Arbeitstagen',
    maxDaysInRow: 'Maximale Tage am Stück',
    maxWeeklyHours: 'Maximale Stunden pro Woche',
    minDaysInRow: 'Minimale Tage am Stück',
    minDaysOffInRow: 'Minimale freie Tage am Stück',
    maxWeekends: 'Maximale Wochenenden',
  },
  noRest: 'Keine Ruhezeit',
  shortRest: 'Nur {{duration}} Ruhezeit',
  namedShift: 'Schicht „{{name}}“ am {{weekday}}',
  customShift: 'Schicht am {{weekday}}',
  restBefore: '{{rest}} vor der {{shift}} um {{time}}.',
  restAfter: '{{rest}} nach der {{shift}}, die um {{time}} endet.',
  breach: {
    maxDaysInRow_one: 'Mehr als {{count}} Arbeitstag am Stück.',
    maxDaysInRow_other: 'Mehr als {{count}} Arbeitstage am Stück.',
    maxWeeklyHours: '{{hours}} in einer Woche. Die Grenze ist {{limit}}.',
    minDaysInRow_one: 'Ein einzelner Arbeitstag. Das Minimum ist {{limit}} am Stück.',
    minDaysInRow_other: 'Nur {{count}} Arbeitstage am Stück. Das Minimum ist {{limit}}.',
    minDaysOffInRow_one: 'Ein einzelner freier Tag. Das Minimum ist {{limit}} am Stück.',
    minDaysOffInRow_other: 'Nur {{count}} freie Tage am Stück. Das Minimum ist {{limit}}.',
    maxWeekends_one: '{{count}} Wochenende mit Arbeit in {{window}} Wochen. Die Grenze ist {{limit}}.',
    maxWeekends_other: '{{count}} Wochenenden mit Arbeit in {{window}} Wochen. Die Grenze ist {{limit}}.',
  },
} satisfies Catalogue['workingTime'];
