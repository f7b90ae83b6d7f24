import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findById, type Identified } from '@/models/lists';
import { NoticeScreen } from './notice-screen';
import { goBack } from './screen';

type Props<Item> = { records: readonly Item[]; children: (original: Item | undefined) => ReactNode };

/** Hands an editor the record that `?id=` names, or nothing for a new one. */
export function AddressedRecord<Item extends Identified>({ records, children }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  // Kept, because the editor is still on screen for a moment after it has deleted its record.
  const [original] = useState(() => findById(records, id));
  if (!id || original) return children(original);
  return (
    <NoticeScreen
      title={t('screens.notFoundTitle')}
      glyph={SearchX}
      message={t('screens.notFound')}
      actions={[{ label: t('common.back'), onPress: goBack }]}
    />
  );
}
