import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PRIVATE_CALENDAR_NAME,
  isPrivateCalendar,
  type SystemCalendar,
  type WritableCalendar,
} from '@/application/ports/system-calendar';
import { Footnote, RowGroup } from '@/design-system/card';
import { Row } from '@/design-system/row';
import { Sheet } from '@/design-system/sheet';

type Props = Pick<SystemCalendar, 'privateCalendar'> & {
  calendars: WritableCalendar[];
  onChoose: (calendar: Promise<WritableCalendar> | WritableCalendar) => void;
  onClose: () => void;
};

export function CalendarChoiceSheet({ calendars, privateCalendar, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('systemCalendar.choose')} onClose={onClose}>
      <RowGroup>
        {privateCalendar && !calendars.some(isPrivateCalendar) && (
          <Row
            glyph={Smartphone}
            title={PRIVATE_CALENDAR_NAME}
            caption={t('systemCalendar.staysHere')}
            onPress={() => onChoose(privateCalendar())}
          />
        )}
        {calendars.map((calendar) => (
          <Row
            key={calendar.id}
            glyph={calendar.maySync ? Cloud : Smartphone}
            title={calendar.title}
            caption={
              calendar.maySync
                ? t('systemCalendar.maySync', { account: calendar.account })
                : t('systemCalendar.staysHere')
            }
            onPress={() => onChoose(calendar)}
          />
        ))}
      </RowGroup>
      <Footnote>{t('systemCalendar.whatIsWritten')}</Footnote>
    </Sheet>
  );
}
