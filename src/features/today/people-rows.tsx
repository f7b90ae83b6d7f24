import type { ReactNode } from 'react';
import { GLYPHS } from '@/components/glyphs';
import { LinkRow } from '@/components/link-row';
import { ShiftIcon } from '@/components/shift-icon';
import { useWording } from '@/components/use-wording';
import { Pill } from '@/design-system/pill';
import { useLargeText, useNarrowScreen } from '@/design-system/room';
import { Row } from '@/design-system/row';
import { dotted } from '@/models/locale/formatters';
import { shiftName, shiftTimes, timeOffName, type Wording } from '@/models/locale/wording';
import type { PlannerData } from '@/models/planner-data';
import { takesWholeDay } from '@/models/time-off/absence';
import type { TimeOff } from '@/models/time-off/time-off-schema';
import { backOn, type Absentee, type Crew } from '@/models/today/daily-summary';
import { useData, useToday } from '@/store/hooks';
import { useOpenDay } from './use-open-day';

export function CrewRow({ crew: { shift, look, people, isOnNow } }: { crew: Crew }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const openDay = useOpenDay();
  const isTight = [useNarrowScreen(), useLargeText()].includes(true);
  return (
    <Row
      leading={<ShiftIcon look={look} />}
      title={people.map(({ name }) => name).join(', ')}
      caption={dotted(
        shiftName(wording, look),
        shift.date < today
          ? t('calendar.tail', { time: format.time(shift.end) })
          : shiftTimes(wording, shift),
        isOnNow && isTight && t('today.onNow'),
      )}
      captionColor={isOnNow && isTight ? 'success' : undefined}
      trailing={isOnNow && !isTight && <Pill label={t('today.onNow')} meaning="success" />}
      onPress={() => openDay(today)}
    />
  );
}

function describeAbsence(wording: Wording, data: PlannerData, request: TimeOff): string {
  const name = timeOffName(wording, request);
  if (!takesWholeDay(request)) return name;
  const back = backOn(data, request);
  const date = wording.format.date(back ?? request.endDate, 'weekdayDayMonth');
  return dotted(name, wording.t(back ? 'today.back' : 'today.until', { date }));
}

export function AbsenteeRow({ absentee: { employee, requests } }: { absentee: Absentee }): ReactNode {
  const wording = useWording();
  const data = useData();
  const [{ id, type }] = requests;
  return (
    <LinkRow
      href={{ pathname: '/time-off/edit', params: { id } }}
      glyph={GLYPHS[type]}
      title={employee.name}
      caption={requests.map((request) => describeAbsence(wording, data, request)).join('\n')}
    />
  );
}
