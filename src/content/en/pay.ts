export default {
  category: {
    base: 'Base',
    night: 'Night',
    saturday: 'Saturday',
    sunday: 'Sunday',
    holiday: 'Holiday',
    overtime: 'Overtime',
  },
} as const;
