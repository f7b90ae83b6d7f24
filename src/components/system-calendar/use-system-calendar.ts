import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SystemCalendar, WritableCalendar } from '@/application/ports/system-calendar';
import { isSameCalendar, type MirrorRequest } from '@/application/system-calendar/calendar-mirror';
import { confirm } from '@/design-system/dialog';
import { feelSuccess } from '@/design-system/haptics';
import { showToast } from '@/design-system/toast';
import type { LinkedDays } from '@/models/system-calendar/linked-days';
import { useAppStore } from '@/store/hooks';
import { mirrorRequested } from '@/store/phone/phone-slice';

/** What stopped an addition before any event was written. */
type Obstacle = 'denied' | 'noCalendar' | 'failed';

type SystemCalendarActions = {
  obstacle: Obstacle | undefined;
  /** Present while the user has to choose a calendar. */
  choices: WritableCalendar[] | undefined;
  add: () => Promise<void>;
  choose: (calendar: Promise<WritableCalendar> | WritableCalendar) => Promise<void>;
  cancelChoice: () => void;
  removeAll: () => Promise<void>;
};

export function useSystemCalendar(system: SystemCalendar, days: LinkedDays): SystemCalendarActions {
  const { t } = useTranslation();
  const store = useAppStore();
  const [obstacle, setObstacle] = useState<Obstacle>();
  const [choices, setChoices] = useState<WritableCalendar[]>();
  const showFailure = (): void => setObstacle('failed');

  function request(wish: MirrorRequest, doneMessage: string): void {
    setObstacle(undefined);
    store.dispatch(mirrorRequested(wish));
    const stopWatching = store.subscribe(() => {
      const { mirror, mirrorShare } = store.getState().phone;
      if (mirrorShare !== undefined) return;
      stopWatching();
      if (mirror.problem) return;
      feelSuccess();
      showToast(doneMessage);
    });
  }

  const addTo = (calendar: WritableCalendar): void =>
    request({ kind: 'add', calendar, days }, t('systemCalendar.added'));

  async function startAdding(): Promise<Obstacle | undefined> {
    if ((await system.requestPermission()) !== 'granted') return 'denied';
    const calendars = await system.calendars();
    if (calendars.length === 0 && !system.privateCalendar) return 'noCalendar';
    const inUse = calendars.find((calendar) =>
      isSameCalendar(calendar, store.getState().phone.mirror.calendar),
    );
    if (inUse) addTo(inUse);
    else setChoices(calendars);
    return undefined;
  }

  return {
    obstacle,
    choices,
    add: () => startAdding().then(setObstacle, showFailure),
    choose(calendar) {
      setChoices(undefined);
      return Promise.resolve(calendar).then(addTo, showFailure);
    },
    cancelChoice: () => setChoices(undefined),
    async removeAll() {
      const isSure = await confirm({
        title: t('systemCalendar.removeQuestion'),
        message: t('systemCalendar.removeExplanation'),
        label: t('systemCalendar.removeConfirm'),
        kind: 'danger',
      });
      if (isSure) request({ kind: 'removeAll' }, t('systemCalendar.removed'));
    },
  };
}
