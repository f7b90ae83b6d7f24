export default {
  copyTitle: 'Copy a week',
  copyCaption: 'Repeat it in the weeks that follow',
  clearTitle: 'Clear a range',
  clearCaption: 'Remove all shifts between two dates',
} as const;
