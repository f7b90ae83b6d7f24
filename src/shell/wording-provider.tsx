import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WordingContext } from '@/components/use-wording';
import { useFormat } from '@/store/hooks';

/** Subscribes to i18next and the store once, so that list rows need no subscriptions of their own. */
export function WordingProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return <WordingContext value={{ t, format }}>{children}</WordingContext>;
}
