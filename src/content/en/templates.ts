export default {
  stock: {
    morning: 'Morning',
    afternoon: 'Afternoon',
    night: 'Night',
    rest: 'Rest',
    office: 'Day',
    longDay: 'Day 12 h',
    longNight: 'Night 12 h',
    wholeDay: 'Duty 24 h',
  },
  invitation: 'Create your first template: a kind of shift that you place with a tap.',
  addStarters: 'Add Morning, Afternoon, Night and Rest',
  startersAdded: 'Templates added. Tap the brush to paint your days.',
  createOwn: 'Create a template',
} as const;
