export default {
  caption: 'Weekly patterns and rotations',
  weekly: 'Weekly pattern',
  weeklyCaption: 'The same shifts every week',
} as const;
