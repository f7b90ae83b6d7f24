export default {
  title: 'Contract',
  hoursAndLeave: 'Hours and vacation',
  dailyHours: 'Hours a day',
  weeklyHours: 'Hours a week',
  vacationDays: 'Vacation days a year',
  workDays: 'Usual working days',
  noWorkDays: 'Choose at least one day.',
  overtime: 'Count overtime',
  overtimeBy: {
    day: 'By day',
    week: 'By week',
  },
  overtimeMeans: {
    day: 'Time above the daily hours is overtime.',
    week: 'Time above the weekly hours is overtime.',
  },
  appliesToPast: 'Earlier months are counted with these values too.',
  saved: 'Contract saved',
  refused: 'Not saved. Check the marked fields.',
} as const;
