import { createContext, use } from 'react';
import type { Wording } from '@/models/locale/wording';

export const WordingContext = createContext<Wording | undefined>(undefined);

export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error('useWording must be called inside WordingProvider');
  return wording;
}
