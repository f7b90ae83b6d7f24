import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet } from './sheet';

/** Holds one of iOS's inline pickers, which bring no dialog of their own. */
export function WheelSheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common.done')} onPress={onClose} />}>
      {children}
    </Sheet>
  );
}
