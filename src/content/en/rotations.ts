export default {
  title: 'Rotation',
  caption: 'A cycle such as 4 on, 4 off',
} as const;
