import { router } from 'expo-router';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployeeFilter } from '@/components/employees/employee-filter';
import { BrushBar, PaintActions } from '@/components/paint/paint-controls';
import { usePainting } from '@/components/paint/use-painting';
import { TabScreen } from '@/components/screen';
import { StarterTemplates } from '@/components/starter-templates';
import { useAddressState } from '@/components/use-address-state';
import { IconButton } from '@/design-system/button';
import { Column, Inline } from '@/design-system/layout';
import { Segmented } from '@/design-system/segmented';
import { useStableHandler } from '@/design-system/use-stable-handler';
import { isIsoDate, type IsoDate } from '@/models/dates/iso-date';
import { findById } from '@/models/lists';
import { isBlank } from '@/models/planner-data';
import { useAppDispatch, useAppSelector, useToday } from '@/store/hooks';
import type { RootState } from '@/store/root-reducer';
import { calendarEmployeeChosen, shiftEditorOpened } from '@/store/screen-slice';
import { selectActiveEmployees, selectSelf, selectTeamMode } from '@/store/selectors';
import { CalendarCard } from './calendar-card';
import { CALENDAR_VIEWS } from './calendar-scope';
import { PlanningSheet } from '@/components/planning-sheet';
import { useAndroidBack } from '@/components/use-android-back';

function selectShownEmployeeId(state: RootState): string | undefined {
  const { calendarEmployeeId, isPainting } = state.screen;
  if (!selectTeamMode(state)) return selectSelf(state).id;
  if (!isPainting) return findById(state.data.employees, calendarEmployeeId)?.id;
  const active = selectActiveEmployees(state);
  return (findById(active, calendarEmployeeId) ?? active[0])?.id;
}

export default function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const painting = usePainting();
  const employeeId = useAppSelector(selectShownEmployeeId);
  const [address, setAddress] = useAddressState<'view' | 'date'>();
  const [isPlanning, setPlanning] = useState(false);

  const { data, isOn: isPainting, strokeFor } = painting;
  const date = isIsoDate(address.date) ? address.date : today;
  const view = isPainting ? 'month' : (CALENDAR_VIEWS.find((name) => name === address.view) ?? 'month');
  const hasTemplates = data.templates.length > 0;
  const addShift = (day: IsoDate): void => void dispatch(shiftEditorOpened({ date: day, employeeId }));
  const addShiftOnSelectedDate = useStableHandler(() => addShift(date));
  const chooseEmployee = (id?: string): void => void dispatch(calendarEmployeeChosen(id));
  useAndroidBack(
    isPainting ? painting.stop : view === 'month' ? undefined : () => setAddress({ view: 'month' }),
  );

  const actions = isPainting ? (
    <>
      <EmployeeFilter value={employeeId} onChange={chooseEmployee} compact onePerson />
      <PaintActions painting={painting} />
    </>
  ) : (
    <>
      {hasTemplates && (
        <IconButton glyph={Paintbrush} label={t('calendar.paint')} testID="paint" onPress={painting.start} />
      )}
      <IconButton glyph={Repeat} label={t('calendar.planAhead')} onPress={() => setPlanning(true)} />
      <IconButton
        glyph={Plus}
        kind="primary"
        label={t('calendar.addShift')}
        testID="add-shift"
        onPress={addShiftOnSelectedDate}
      />
    </>
  );

  return (
    <>
      <TabScreen wide title={t(isPainting ? 'calendar.tapDays' : 'screens.calendar')} actions={actions}>
        {isBlank(data) && (
          <StarterTemplates
            hasPaintButton
            moreActions={[
              { label: t('calendar.chooseRotation'), onPress: () => router.push('/patterns/presets') },
              { label: t('team.importRoster'), onPress: () => router.push('/import') },
            ]}
          />
        )}
        {!isPainting && (
          <Inline>
            <Column grow>
              <Segmented
                label={t('calendar.view')}
                options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`common.${value}`) }))}
                value={view}
                onChange={(chosen) => setAddress({ view: chosen })}
              />
            </Column>
            <EmployeeFilter value={employeeId} onChange={chooseEmployee} compact />
          </Inline>
        )}
        <CalendarCard
          scope={{ data, employeeId, today }}
          view={view}
          date={date}
          onMove={(day) => setAddress({ date: day })}
          onOpenDay={(day) => setAddress({ view: 'day', date: day })}
          onAddShift={addShift}
          onStroke={isPainting && employeeId !== undefined ? strokeFor(employeeId) : undefined}
        />
      </TabScreen>
      {isPainting && <BrushBar />}
      {isPlanning && <PlanningSheet date={date} employeeId={employeeId} onClose={() => setPlanning(false)} />}
    </>
  );
}
