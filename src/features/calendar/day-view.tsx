import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GLYPHS } from '@/components/glyphs';
import { useWording } from '@/components/use-wording';
import { Button } from '@/design-system/button';
import { Divider } from '@/design-system/card';
import { SideBySide } from '@/design-system/layout';
import { Row } from '@/design-system/row';
import { Text } from '@/design-system/text';
import { space } from '@/design-system/tokens';
import type { IsoDate } from '@/models/dates/iso-date';
import { plannedShiftsOn, plannedTimeOffOn, tailsOn } from '@/models/day-plan';
import { holidaysOn } from '@/models/holidays/holiday';
import { findById } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import { timeOffName } from '@/models/locale/wording';
import { useAppDispatch } from '@/store/hooks';
import { shiftEditorOpened } from '@/store/screen-slice';
import type { CalendarScope } from './calendar-scope';
import { DayShiftRow } from './day-shift-row';

export function DayView({
  scope: { data, employeeId },
  date,
  maxShiftCount,
}: {
  scope: CalendarScope;
  date: IsoDate;
  maxShiftCount: number;
}): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const tails = tailsOn(data, date, employeeId);
  const planned = plannedShiftsOn(data, date, employeeId).sort(
    (first, second) => Number(first.shift.isRest) - Number(second.shift.isRest),
  );
  const requests = plannedTimeOffOn(data, date, employeeId);
  const ownerOf = (record: { employeeId: string }): string | undefined =>
    employeeId === undefined ? findById(data.employees, record.employeeId)?.name : undefined;

  return (
    <View style={styles.day}>
      <Divider />
      {holidaysOn(data.holidays, date).map(({ id, name }) => (
        <Row key={id} glyph={Star} title={name} titleColor="danger" caption={t('common.holiday')} />
      ))}
      {[...tails, ...planned].slice(0, maxShiftCount).map((own, rowIndex) => (
        <DayShiftRow
          key={rowIndex}
          data={data}
          planned={own}
          owner={ownerOf(own.shift)}
          isTail={own.shift.date < date}
        />
      ))}
      {requests.map((request) => (
        <Row
          key={request.id}
          glyph={GLYPHS[request.type]}
          title={dotted(ownerOf(request), timeOffName(wording, request))}
          titleColor={request.status === 'pending' ? 'warning' : 'accent'}
          caption={dotted(t(`common.timeOffStatus.${request.status}`), request.note)}
          onPress={() => router.push({ pathname: '/time-off/edit', params: { id: request.id } })}
        />
      ))}
      {data.notes
        .filter(({ dueDate }) => dueDate === date)
        .map(({ id, title }) => (
          <Row
            key={id}
            glyph={StickyNote}
            title={title}
            caption={t('calendar.noteDue')}
            onPress={() => router.push({ pathname: '/board/edit', params: { id } })}
          />
        ))}
      <View style={styles.rest}>
        {planned.length + requests.length === 0 && (
          <Text color="tertiary" centered>
            {t('calendar.emptyDay')}
          </Text>
        )}
      </View>
      <SideBySide minWidth={150}>
        <Button
          glyph={Plus}
          label={t('calendar.newShift')}
          kind="muted"
          compact
          onPress={() => dispatch(shiftEditorOpened({ date, employeeId }))}
        />
        <Button
          glyph={GLYPHS.vacation}
          label={t('calendar.addTimeOff')}
          kind="muted"
          compact
          onPress={() => router.push({ pathname: '/time-off/edit', params: { date, employee: employeeId } })}
        />
      </SideBySide>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, paddingHorizontal: 14, paddingBottom: 14, paddingTop: space.xs },
  rest: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.md },
});
