import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/employees/avatar';
import { useWording } from '@/components/use-wording';
import { Banner } from '@/design-system/banner';
import { Button } from '@/design-system/button';
import { RowGroup } from '@/design-system/card';
import { Inline } from '@/design-system/layout';
import { Row } from '@/design-system/row';
import { Text } from '@/design-system/text';
import { useTextScale } from '@/design-system/text-scale';
import { space } from '@/design-system/tokens';
import type { Roster } from '@/formats/export/roster';
import { rosterTotals } from '@/formats/export/roster-wording';
import { messageDays } from '@/formats/export/text/write-message';
import type { Employee } from '@/models/employees/employee-schema';

const DAYS_AT_A_TIME = 31;
const DAY_WIDTH = 88;

type Props = { employee: Employee; roster: Roster; withNotes: boolean };

/** What one person is about to get, day by day. */
export function RecipientPreview({ employee, roster, withNotes }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const dayWidth = DAY_WIDTH * useTextScale();
  const [shown, setShown] = useState(DAYS_AT_A_TIME);
  const days = messageDays(roster, { wording, withNotes });

  return (
    <>
      {roster.leftOut.length > 0 && (
        <Banner meaning="warning" message={t('exporting.leftOut', { count: roster.leftOut.length })} />
      )}
      <RowGroup>
        <Row
          leading={<Avatar employee={employee} />}
          title={employee.name}
          caption={rosterTotals(wording, roster)}
        />
        {days.slice(0, shown).map(({ date, day, plans, isWorked }) => (
          <Inline key={date} wrap gap="xs" style={styles.day}>
            <Text variant="caption" color="tertiary" style={{ minWidth: dayWidth }}>
              {day}
            </Text>
            <Text
              variant={isWorked ? 'captionBold' : 'caption'}
              color={isWorked ? 'text' : 'tertiary'}
              grow
              style={{ minWidth: dayWidth }}
            >
              {plans}
            </Text>
          </Inline>
        ))}
        {days.length > shown && (
          <Button
            kind="link"
            compact
            label={t('common.showMore')}
            onPress={() => setShown(shown + DAYS_AT_A_TIME)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: space.sm, alignItems: 'flex-start' } });
