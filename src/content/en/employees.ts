export default {
  showing: 'Showing: {{name}}',
  whose: 'Who to show',
  archived: 'Archived',
} as const;
