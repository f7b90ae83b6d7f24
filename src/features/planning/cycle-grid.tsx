import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BadgeView } from '@/components/grid/badge-stack';
import type { Translate } from '@/content/catalogue';
import { Tappable } from '@/design-system/tappable';
import { themedStyles } from '@/design-system/theme';
import { space } from '@/design-system/tokens';
import { iconOf } from '@/models/templates/template';
import type { ShiftTemplate } from '@/models/templates/template-schema';

export type Cycle = (ShiftTemplate | undefined)[];

export const cycleDayName = (t: Translate, cycle: Cycle, day: number): string =>
  t('rotations.cycleDay', { number: day + 1, name: cycle[day]?.name ?? t('patterns.emptyRow') });

type Props = { label: string; cycle: Cycle; value: number; onChange: (day: number) => void };

/** The cycle's days, seven to a row, of which the user picks today's. */
export function CycleGrid({ label, cycle, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {cycle.map((template, day) => (
        <Tappable
          key={day}
          role="radio"
          aria-label={cycleDayName(t, cycle, day)}
          aria-checked={day === value}
          onPress={() => onChange(day)}
          style={[styles.day, day === value && styles.chosen]}
        >
          <BadgeView
            badge={{
              kind: template?.isRest === false ? 'work' : 'rest',
              icon: template ? iconOf(template) : 'clock',
              colorHex: template?.colorHex,
              text: `${day + 1}`,
            }}
          />
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm },
  day: {
    width: '14.28%',
    height: 56,
    padding: 1,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.text },
}));
