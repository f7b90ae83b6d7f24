import type { Catalogue } from '../catalogue';

export default {
  title: 'Vertrag',
  hoursAndLeave: 'Stunden und Urlaub',
  dailyHours: 'Std. pro Tag',
  weeklyHours: 'Std. pro Woche',
  vacationDays: 'Urlaubstage pro Jahr',
  workDays: 'Übliche Arbeitstage',
  noWorkDays: 'Wähle mindestens einen Tag.',
  overtime: 'Überstunden zählen',
  overtimeBy: {
    day: 'Pro Tag',
    week: 'Pro Woche',
  },
  overtimeMeans: {
    day: 'Es zählt die Zeit über den Tagesstunden.',
    week: 'Es zählt die Zeit über den Wochenstunden.',
  },
  appliesToPast: 'Auch frühere Monate werden mit diesen Werten gerechnet.',
  saved: 'Vertrag gespeichert',
  refused: 'Nicht gespeichert. Prüfe die markierten Felder.',
} satisfies Catalogue['contract'];
