import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { offerPro } from '@/components/pro/pro-gate';
import { useStoreVisit } from '@/components/pro/use-store-visit';
import { Banner } from '@/design-system/banner';
import { RowGroup, Section } from '@/design-system/card';
import { Row } from '@/design-system/row';
import { useAppSelector } from '@/store/hooks';

export function ProSection(): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppSelector((state) => state.data.settings.proUnlocked);
  const { waitingFor, failure, begin } = useStoreVisit();

  return (
    <Section title={t('common.pro')}>
      <RowGroup>
        {isPro && <Row glyph={Sparkles} title={t('pro.title')} caption={t('pro.statusPro')} />}
        {!isPro && (
          <Row
            glyph={Sparkles}
            title={t('pro.buy')}
            caption={t('pro.statusFree')}
            onPress={() => offerPro()}
          />
        )}
        {!isPro && (
          <Row
            glyph={RotateCcw}
            title={t('pro.restore')}
            caption={waitingFor && t('pro.waiting')}
            disabled={!!waitingFor}
            onPress={() => begin('restorePro')}
          />
        )}
      </RowGroup>
      {failure && !isPro && <Banner meaning="warning" message={t(`pro.failure.${failure}`)} />}
    </Section>
  );
}
