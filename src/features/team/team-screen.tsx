import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrushBar, PaintActions } from '@/components/paint/paint-controls';
import { usePainting } from '@/components/paint/use-painting';
import { TabScreen } from '@/components/screen';
import { StarterTemplates } from '@/components/starter-templates';
import { useAddressState } from '@/components/use-address-state';
import { useAndroidBack } from '@/components/use-android-back';
import { IconButton } from '@/design-system/button';
import { EmptyState } from '@/design-system/empty-state';
import { ToastSpacer } from '@/design-system/toast';
import { weekRange } from '@/models/dates/date-range';
import { isIsoDate } from '@/models/dates/iso-date';
import { isBlank } from '@/models/planner-data';
import { settingsChanged } from '@/store/data-events';
import { useAppDispatch, useToday } from '@/store/hooks';
import { TeamGrid } from './team-grid';
import { WeekActions } from './week-actions';

export default function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const painting = usePainting();
  const [address, setAddress] = useAddressState<'date'>();
  const { data, isOn: isPainting } = painting;
  // The edited cell renders first, and the week's warnings after it.
  const deferredData = useDeferredValue(data);
  const date = isIsoDate(address.date) ? address.date : today;
  const week = weekRange(date, data.settings.weekStart);
  useAndroidBack(isPainting ? painting.stop : undefined);

  if (!data.settings.teamMode || isBlank(data)) {
    const turnOn = { label: t('team.turnOn'), onPress: () => dispatch(settingsChanged({ teamMode: true })) };
    const importRoster = { label: t('team.importRoster'), onPress: () => router.push('/import') };
    return (
      <TabScreen title={t('screens.team')}>
        {data.settings.teamMode ? (
          <StarterTemplates hasPaintButton moreActions={[importRoster]} />
        ) : (
          <EmptyState glyph={Users} message={t('team.isOff')} actions={[turnOn]} />
        )}
      </TabScreen>
    );
  }

  const actions = isPainting ? (
    <PaintActions painting={painting} />
  ) : (
    <>
      <IconButton glyph={Paintbrush} label={t('calendar.paint')} testID="paint" onPress={painting.start} />
      <IconButton
        glyph={Copy}
        label={t('bulk.copyTitle')}
        onPress={() => router.push({ pathname: '/copy-week', params: { date } })}
      />
      <IconButton
        glyph={Send}
        label={t('team.send')}
        onPress={() => router.push({ pathname: '/send', params: week })}
      />
    </>
  );

  return (
    <>
      <TabScreen wide fixed title={t(isPainting ? 'calendar.tapDays' : 'screens.team')} actions={actions}>
        <TeamGrid
          data={data}
          week={week}
          onMove={(day) => setAddress({ date: day })}
          strokeFor={isPainting ? painting.strokeFor : undefined}
        />
        {!isPainting && (
          <>
            <WeekActions data={deferredData} week={week} />
            <ToastSpacer />
          </>
        )}
      </TabScreen>
      {isPainting && <BrushBar />}
    </>
  );
}
