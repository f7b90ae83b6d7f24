export default {
  title: 'Cover',
  caption: 'People needed for each shift',
  intro: 'How many people does each shift need? Plus and minus change the whole week.',
  takeFrom: 'Use the numbers of {{week}}',
  more: '{{name}}: one more every day',
  fewer: '{{name}}: one fewer every day',
} as const;
