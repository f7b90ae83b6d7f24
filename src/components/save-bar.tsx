import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/design-system/button';
import { Column, Inline } from '@/design-system/layout';

type Props = { onSave: () => void; onDelete?: () => void; disabled?: boolean };

/** An editor's footer. A record that is not saved yet has nothing to delete. */
export function SaveBar({ onSave, onDelete, disabled }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline>
      {onDelete && <IconButton glyph={Trash} kind="danger" label={t('common.delete')} onPress={onDelete} />}
      <Column grow>
        <Button label={t('common.save')} disabled={disabled} onPress={onSave} />
      </Column>
    </Inline>
  );
}
