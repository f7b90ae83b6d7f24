import { seededRandom } from '@/models/seeded-random';

export type Dice = {
  below: (limit: number) => number;
  chance: (probability: number) => boolean;
  id: () => string;
};

export function createDice(seed: number): Dice {
  const random = seededRandom(seed);
  const below = (limit: number): number => Math.floor(random() * limit);
  const hex = (digits: number): string =>
    below(16 ** digits)
      .toString(16)
      .padStart(digits, '0');
  return {
    below,
    chance: (probability) => random() < probability,
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(6)}${hex(6)}`,
  };
}
