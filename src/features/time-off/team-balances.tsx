import type { ReactNode } from 'react';
import { FirstFew } from '@/components/first-few';
import { useWording } from '@/components/use-wording';
import { SideBySide } from '@/design-system/layout';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { radius, space } from '@/design-system/tokens';
import { vacationBalance } from '@/models/time-off/vacation-balance';
import { useAppSelector, useData } from '@/store/hooks';
import { selectActiveEmployees } from '@/store/selectors';
import { OtherLeave } from './other-leave';

const MAX_SHORT_NAME_LENGTH = 8;

type Props = { year: number; onChoose: (employeeId: string) => void };

export function TeamBalances({ year, onChoose }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const data = useData();
  const people = [...useAppSelector(selectActiveEmployees)].sort(
    (first, second) => Number(second.isSelf) - Number(first.isSelf),
  );

  const hasLongName = people.some(({ name }) => name.length > MAX_SHORT_NAME_LENGTH);

  return (
    <>
      <Text variant="label" role="heading" aria-level={2}>
        {t('timeOff.teamRemaining')}
      </Text>
      <FirstFew items={people} limit={12}>
        {(shown) => (
          <SideBySide minWidth={hasLongName ? 120 : 72}>
            {shown.map((employee) => {
              const { remaining } = vacationBalance(data, employee, year);
              return (
                <Tappable key={employee.id} style={styles.tile} onPress={() => onChoose(employee.id)}>
                  <Text variant="caption" color="secondary" numberOfLines={2} centered>
                    {employee.name}
                  </Text>
                  <Text
                    variant="heading"
                    color={remaining < 0 ? 'danger' : 'text'}
                    centered
                    testID={employee.isSelf ? 'vacation-remaining' : undefined}
                  >
                    {format.number(remaining)}
                  </Text>
                </Tappable>
              );
            })}
          </SideBySide>
        )}
      </FirstFew>
      <OtherLeave employees={data.employees} year={year} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.muted,
  },
}));
