import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '@/components/use-wording';
import { Banner } from '@/design-system/banner';
import { Button } from '@/design-system/button';
import { Inline, SideBySide } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { space } from '@/design-system/tokens';
import type { Employee } from '@/models/employees/employee-schema';
import { vacationBalance } from '@/models/time-off/vacation-balance';
import { useData } from '@/store/hooks';
import { CarryOverSheet } from './carry-over-sheet';
import { OtherLeave } from './other-leave';

const FIGURES = [
  ['allowance', 'text'],
  ['used', 'accent'],
  ['pending', 'warning'],
] as const;

export function Balance({ employee, year }: { employee: Employee; year: number }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const data = useData();
  const [isCarrying, setCarrying] = useState(false);
  const balance = vacationBalance(data, employee, year);
  const { used, pending, remaining } = balance;
  const carried = employee.vacationCarryOver[year] ?? 0;
  const figures = FIGURES.filter(([figure]) => figure !== 'pending' || data.settings.teamMode || pending > 0);

  return (
    <>
      <Inline wrap accessible style={styles.headline}>
        <Text variant="display" color={remaining < 0 ? 'danger' : 'text'} testID="vacation-remaining">
          {format.number(remaining)}
        </Text>
        <Text color="secondary">{t('timeOff.remaining', { count: Math.abs(remaining) })}</Text>
      </Inline>
      <View style={styles.track}>
        <View style={[styles.used, remaining < 0 && styles.overdrawn, { flexGrow: used }]} />
        <View style={[styles.pending, { flexGrow: pending }]} />
        <View style={{ flexGrow: Math.max(0, remaining - pending) }} />
      </View>
      {remaining < 0 && <Banner meaning="danger" message={t('timeOff.overdrawn', { count: -remaining })} />}
      <SideBySide minWidth={76}>
        {figures.map(([figure, color]) => (
          <View key={figure} accessible>
            <Text variant="heading" color={color} testID={`vacation-${figure}`}>
              {format.number(balance[figure])}
            </Text>
            <Text variant="caption" color="tertiary">
              {t(`timeOff.figure.${figure}`)}
              {figure === 'allowance' &&
                carried !== 0 &&
                ` (${format.number(employee.vacationDaysYear)}${carried > 0 ? '+' : ''}${format.number(carried)})`}
            </Text>
          </View>
        ))}
      </SideBySide>
      <OtherLeave employees={[employee]} year={year} />
      <SideBySide>
        <Button
          label={t('timeOff.contract')}
          kind="muted"
          compact
          onPress={() => router.push({ pathname: '/contract', params: { employee: employee.id } })}
        />
        <Button label={t('timeOff.carryOver.name')} kind="muted" compact onPress={() => setCarrying(true)} />
      </SideBySide>
      {isCarrying && <CarryOverSheet employee={employee} year={year} onClose={() => setCarrying(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  headline: { alignItems: 'baseline', rowGap: 0 },
  track: {
    height: space.sm,
    flexDirection: 'row',
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.selected,
  },
  used: { backgroundColor: colors.accent },
  overdrawn: { backgroundColor: colors.danger },
  pending: { backgroundColor: colors.warning },
}));
