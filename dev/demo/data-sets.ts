export const DATA_SETS = {
  solo: { people: 1, years: 2 },
  team: { people: 8, years: 2 },
  large: { people: 32, years: 5 },
};

export type DataSetName = keyof typeof DATA_SETS;
