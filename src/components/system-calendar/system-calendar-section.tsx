import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SystemCalendar } from '@/application/ports/system-calendar';
import { Banner } from '@/design-system/banner';
import type { Action } from '@/design-system/button';
import { RowGroup, Section } from '@/design-system/card';
import { ProgressBar } from '@/design-system/progress-bar';
import { Row } from '@/design-system/row';
import type { DateRange } from '@/models/dates/date-range';
import { sumBy } from '@/models/lists';
import {
  EVENTS_AT_ONCE,
  linkedMonths,
  linkedShifts,
  type LinkedDays,
} from '@/models/system-calendar/linked-days';
import { useAppSelector, useData, usePorts } from '@/store/hooks';
import { CalendarChoiceSheet } from './calendar-choice-sheet';
import { useSystemCalendar } from './use-system-calendar';

type ControlsProps = { system: SystemCalendar; days: LinkedDays; exportInstead: Action };

function Controls({ system, days, exportInstead }: ControlsProps): ReactNode {
  const { t } = useTranslation();
  const data = useData();
  const mirror = useAppSelector((state) => state.phone.mirror);
  const share = useAppSelector((state) => state.phone.mirrorShare);
  const { obstacle, choices, add, choose, cancelChoice, removeAll } = useSystemCalendar(system, days);

  const count = sumBy(linkedMonths(days), (month) => linkedShifts(data, days, month).length);
  const isTooMany = count > EVENTS_AT_ONCE;
  const isBusy = share !== undefined;
  const problem = isBusy ? undefined : (obstacle ?? mirror.problem);
  const openSettings = { label: t('reminders.openSettings'), onPress: system.openSettings };

  return (
    <>
      {/* The rows are last on the screen, so a banner below them would render outside the viewport. */}
      {problem && (
        <Banner
          meaning={problem === 'failed' ? 'danger' : 'warning'}
          message={t(`systemCalendar.problem.${problem}`)}
          actions={problem === 'denied' ? [exportInstead, openSettings] : [exportInstead]}
        />
      )}
      <RowGroup>
        <Row
          glyph={CalendarPlus}
          title={t('systemCalendar.add')}
          caption={
            isTooMany
              ? t('systemCalendar.tooMany', { max: EVENTS_AT_ONCE })
              : t('systemCalendar.addCaption', { count })
          }
          disabled={isBusy || isTooMany || count === 0}
          onPress={add}
        />
        {mirror.calendar && (
          <Row
            glyph={CalendarX}
            title={t('systemCalendar.remove')}
            caption={t('systemCalendar.linked', {
              count: mirror.eventCount,
              calendar: mirror.calendar.title,
            })}
            disabled={isBusy}
            onPress={removeAll}
          />
        )}
      </RowGroup>
      {isBusy && <ProgressBar label={t('systemCalendar.updating')} share={share} />}
      {choices && (
        <CalendarChoiceSheet
          calendars={choices}
          privateCalendar={system.privateCalendar}
          onChoose={choose}
          onClose={cancelChoice}
        />
      )}
    </>
  );
}

type Props = { range: DateRange; employeeIds: readonly string[]; onExportInstead: () => void };

export function SystemCalendarSection({ range, employeeIds, onExportInstead }: Props): ReactNode {
  const { t } = useTranslation();
  const { systemCalendar } = usePorts();
  const days = employeeIds.map((employeeId) => ({ employeeId, from: range.from, to: range.to }));
  const exportInstead = { label: t('systemCalendar.exportInstead'), onPress: onExportInstead };
  return (
    <Section title={t('systemCalendar.title')}>
      {systemCalendar ? (
        <Controls system={systemCalendar} days={days} exportInstead={exportInstead} />
      ) : (
        <Banner meaning="accent" message={t('systemCalendar.problem.noCalendar')} actions={[exportInstead]} />
      )}
    </Section>
  );
}
