import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system/button';

type Props<Item> = { items: readonly Item[]; limit: number; children: (shown: readonly Item[]) => ReactNode };

/** Draws the start of a long list, with a button for the rest. */
export function FirstFew<Item>({ items, limit, children }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, limit);
  return (
    <>
      {children(shown)}
      {shown.length < items.length && (
        <Button label={t('common.showMore')} kind="link" compact onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
