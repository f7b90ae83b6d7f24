import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system/button';

const PAGE_SIZE = 40;

type Props<Item> = {
  items: readonly Item[];
  initialCount: number;
  children: (item: Item, index: number) => ReactNode;
};

/** Unlike `FirstFew`, it adds one page per tap, because a file can produce thousands of items. */
export function PagedList<Item>({ items, initialCount, children }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      {items.slice(0, visibleCount).map(children)}
      {items.length > visibleCount && (
        <Button
          label={t('common.showMore')}
          kind="muted"
          compact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
