import { router, type Href } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import FileDown from 'lucide-react-native/icons/file-down';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/design-system/row';
import { Sheet } from '@/design-system/sheet';
import type { IsoDate } from '@/models/dates/iso-date';
import { useAppSelector } from '@/store/hooks';

type Props = { date: IsoDate; employeeId: string | undefined; onClose: () => void };

export function PlanningSheet({ date, employeeId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const hasSaved = useAppSelector(({ data }) => data.patterns.length + data.rotations.length > 0);
  const params = { date, employee: employeeId };
  const goTo = (href: Href) => (): void => {
    onClose();
    router.push(href);
  };

  return (
    <Sheet title={t('calendar.planAhead')} onClose={onClose}>
      <View>
        {hasSaved ? (
          <Row
            glyph={Repeat}
            title={t('screens.patterns')}
            caption={t('patterns.caption')}
            onPress={goTo({ pathname: '/patterns', params })}
          />
        ) : (
          <>
            <Row
              glyph={CalendarRange}
              title={t('patterns.weekly')}
              caption={t('patterns.weeklyCaption')}
              onPress={goTo({ pathname: '/patterns/weekly', params })}
            />
            <Row
              glyph={Repeat}
              title={t('rotations.title')}
              caption={t('rotations.caption')}
              onPress={goTo({ pathname: '/patterns/presets', params })}
            />
          </>
        )}
        <Row
          glyph={Copy}
          title={t('bulk.copyTitle')}
          caption={t('bulk.copyCaption')}
          onPress={goTo({ pathname: '/copy-week', params })}
        />
        <Row
          glyph={FileDown}
          title={t('screens.import')}
          caption={t('more.import')}
          onPress={goTo('/import')}
        />
        <Row
          glyph={Eraser}
          title={t('bulk.clearTitle')}
          caption={t('bulk.clearCaption')}
          onPress={goTo({ pathname: '/clear-range', params })}
        />
      </View>
    </Sheet>
  );
}
