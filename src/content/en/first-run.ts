export default {
  promise: 'Your shifts, hours and leave. No account, and everything stays on this device.',
  dailyHours: 'Contracted hours a day',
  start: 'Get started',
} as const;
