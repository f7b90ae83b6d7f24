import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { badgeColors } from '@/design-system/badge-colors';
import { Button } from '@/design-system/button';
import { Inline } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { useScheme } from '@/design-system/theme';
import { radius, space } from '@/design-system/tokens';
import type { ChangeSet } from '@/models/changes/change-set';
import { changedSlots } from '@/models/changes/change-summary';
import { lookOfShift } from '@/models/day-plan';
import { findById } from '@/models/lists';
import { dotted } from '@/models/locale/formatters';
import { shiftName } from '@/models/locale/wording';
import type { PlannerData } from '@/models/planner-data';
import type { Shift } from '@/models/shifts/shift-schema';
import { useWording } from '../use-wording';

const FIRST_PAGE = 7;
const NEXT_PAGES = 60;

/** `records` includes the templates and people that the changes would add. */
type Props = { changes: ChangeSet; records: PlannerData };

function ShiftLabel({
  shift,
  records,
  isRemoved,
}: {
  shift: Shift;
  records: PlannerData;
  isRemoved?: boolean;
}): ReactNode {
  const wording = useWording();
  const look = lookOfShift(records.templates, shift);
  const { fill, ink } = badgeColors(look.colorHex, useScheme());
  const text = `${shiftName(wording, look)} ${shift.isRest ? '' : wording.format.times(shift)}`.trim();
  const style = isRemoved ? styles.removed : !shift.isRest && { backgroundColor: fill, color: ink };
  return (
    <Text variant="captionBold" color="tertiary" style={[styles.label, style]}>
      {isRemoved ? `− ${text}` : text}
    </Text>
  );
}

/** Each day's shifts before and after. */
export function ChangedDays({ changes, records }: Props): ReactNode {
  const { t, format } = useWording();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const slots = changedSlots(changes, limit + 1);

  return (
    <>
      {slots.slice(0, limit).map(({ date, employeeId, before, after }) => (
        <Inline key={date + employeeId} wrap gap="xs" accessible>
          <Text variant="caption" color="secondary" style={styles.day}>
            {dotted(
              format.date(date, 'short'),
              records.settings.teamMode && findById(records.employees, employeeId)?.name,
            )}
          </Text>
          <View style={styles.shifts}>
            {before.map((shift) => (
              <ShiftLabel key={`old ${shift.id}`} shift={shift} records={records} isRemoved />
            ))}
            {after.map((shift) => (
              <ShiftLabel key={shift.id} shift={shift} records={records} />
            ))}
          </View>
        </Inline>
      ))}
      {slots.length > limit && (
        <Button
          label={t('common.showMore')}
          kind="muted"
          compact
          onPress={() => setLimit(limit + NEXT_PAGES)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { flexShrink: 1 },
  shifts: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end', gap: space.xxs },
  label: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.xs,
    overflow: 'hidden',
  },
  removed: { textDecorationLine: 'line-through' },
});
