import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design-system/banner';
import { Button } from '@/design-system/button';
import { IconTile } from '@/design-system/icon';
import { Inline } from '@/design-system/layout';
import { Sheet } from '@/design-system/sheet';
import { Text } from '@/design-system/text';
import { FREE_EMPLOYEE_LIMIT, PRO_BENEFITS } from '@/models/pro/entitlements';
import { useAppSelector } from '@/store/hooks';
import type { UpgradeRequest } from './pro-gate';
import { useStoreVisit } from './use-store-visit';

const GLYPHS = {
  moreEmployees: Users,
  yearlyStats: ChartColumn,
  spreadsheet: FileSpreadsheet,
  noAds: MegaphoneOff,
};

export function UpgradeSheet({
  benefit,
  proceed,
  onClose,
}: UpgradeRequest & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppSelector((state) => state.data.settings.proUnlocked);
  const { waitingFor, failure, begin } = useStoreVisit();
  const goOn = useEffectEvent(() => {
    onClose();
    proceed?.();
  });
  useEffect(() => {
    if (isPro) goOn();
  }, [isPro]);

  const footer = (
    <>
      {waitingFor && <Banner meaning="accent" message={t('pro.waiting')} />}
      {failure && (
        <Banner meaning={failure === 'failed' ? 'danger' : 'warning'} message={t(`pro.failure.${failure}`)} />
      )}
      <Button
        label={t('pro.buy')}
        testID="upgrade-buy"
        busy={waitingFor === 'purchasePro'}
        disabled={!!waitingFor}
        onPress={() => begin('purchasePro')}
      />
      <Button
        label={t('pro.restore')}
        kind="link"
        compact
        busy={waitingFor === 'restorePro'}
        disabled={!!waitingFor}
        onPress={() => begin('restorePro')}
      />
    </>
  );

  return (
    <Sheet title={t('pro.title')} testID="upgrade-sheet" onClose={onClose} footer={footer}>
      <Text color="secondary">
        {benefit && `${t(`pro.reason.${benefit}`, { limit: FREE_EMPLOYEE_LIMIT })} `}
        {t('pro.once')}
      </Text>
      {PRO_BENEFITS.map((name) => (
        <Inline key={name} gap="md">
          <IconTile small glyph={GLYPHS[name]} color="accent" />
          <Text variant="label" grow>
            {t(`pro.benefit.${name}`)}
          </Text>
        </Inline>
      ))}
    </Sheet>
  );
}
