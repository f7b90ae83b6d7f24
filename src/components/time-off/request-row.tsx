import type { ReactNode } from 'react';
import { Pill } from '@/design-system/pill';
import { useLargeText, useNarrowScreen } from '@/design-system/room';
import type { Meaning } from '@/design-system/tokens';
import { yearOf } from '@/models/dates/iso-date';
import { findById } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import { timeOffName } from '@/models/locale/wording';
import { rangeOfTimeOff } from '@/models/time-off/absence';
import { permitMinutes } from '@/models/time-off/leave-totals';
import { lengthOfRequest } from '@/models/time-off/request-effects';
import type { TimeOff } from '@/models/time-off/time-off-schema';
import { useData, useToday } from '@/store/hooks';
import { GLYPHS } from '../glyphs';
import { LinkRow } from '../link-row';
import { useWording } from '../use-wording';

const ANSWERS: Partial<Record<TimeOff['status'], Meaning>> = { approved: 'success', rejected: 'danger' };

export function RequestRow({ request }: { request: TimeOff }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const data = useData();
  const today = useToday();
  const isTight = [useNarrowScreen(), useLargeText()].includes(true);
  const employee = findById(data.employees, request.employeeId);
  if (!employee) return null;

  const meaning = ANSWERS[request.status];
  const answer = meaning && t(`common.timeOffStatus.${request.status}`);
  const facts = dotted(
    format.range(rangeOfTimeOff(request), yearOf(today)),
    request.type === 'permit'
      ? format.hours(permitMinutes(request))
      : t('common.days', { count: lengthOfRequest(data, employee, request) }),
    isTight && answer,
  );
  return (
    <LinkRow
      href={{ pathname: '/time-off/edit', params: { id: request.id } }}
      glyph={GLYPHS[request.type]}
      title={dotted(data.settings.teamMode && employee.name, timeOffName(wording, request))}
      caption={request.note ? `${facts}\n${request.note}` : facts}
      trailing={answer && !isTight ? <Pill label={answer} meaning={meaning} /> : undefined}
    />
  );
}
