import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { ShiftIcon } from '@/components/shift-icon';
import { useWording } from '@/components/use-wording';
import { IconButton } from '@/design-system/button';
import { Card } from '@/design-system/card';
import { Column, Inline } from '@/design-system/layout';
import { useLargeText, useNarrowScreen } from '@/design-system/room';
import { Text, typeStyle } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { radius, size, space, TYPE } from '@/design-system/tokens';
import { COVER_RULE, incrementCover, type CoverForm } from '@/models/cover/cover-form';
import { weekdaysFrom } from '@/models/dates/date-range';
import { lookOfTemplate } from '@/models/day-plan';
import { accepts } from '@/models/employees/typed-number';
import type { ShiftTemplate } from '@/models/templates/template-schema';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

type Props = { template: ShiftTemplate; value: CoverForm; onChange: (cover: CoverForm) => void };

export function CoverCard({ template, value, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const { weekStart } = useAppSelector(selectSettings);
  const isCompact = [useNarrowScreen(), useLargeText()].includes(true);
  const { name } = template;

  return (
    <Card style={styles.card}>
      <Inline>
        <ShiftIcon look={lookOfTemplate(template)} small={isCompact} />
        <Column gap="xxs" grow>
          <Text variant="label" role="heading" aria-level={2}>
            {name}
          </Text>
          <Text variant="caption" color="tertiary">
            {format.times(template)}
          </Text>
        </Column>
        <IconButton
          glyph={Minus}
          label={t('cover.fewer', { name })}
          onPress={() => onChange(incrementCover(value, -1))}
        />
        <IconButton
          glyph={Plus}
          label={t('cover.more', { name })}
          onPress={() => onChange(incrementCover(value, 1))}
        />
      </Inline>
      <View style={styles.days}>
        {weekdaysFrom(weekStart).map((weekday) => {
          const text = value[weekday - 1] ?? '';
          const isValid = accepts(COVER_RULE, text);
          return (
            <View key={weekday} style={[styles.day, isCompact ? styles.quarter : styles.seventh]}>
              <Text variant="caption" color="tertiary" centered aria-hidden>
                {format.weekday(weekday, 'weekdayShort')}
              </Text>
              <TextInput
                aria-label={`${name}, ${format.weekday(weekday)}`}
                aria-invalid={!isValid}
                inputMode="numeric"
                maxLength={3}
                selectTextOnFocus
                maxFontSizeMultiplier={TYPE.heading.maxScale}
                value={text}
                onChangeText={(newText) =>
                  onChange(value.map((other, index) => (index === weekday - 1 ? newText : other)))
                }
                style={[styles.input, COVER_RULE.read(text) === 0 && styles.zero, !isValid && styles.invalid]}
              />
            </View>
          );
        })}
      </View>
      {!value.every((text) => accepts(COVER_RULE, text)) && (
        <Text variant="caption" color="danger" role="alert">
          {t('common.numberBetween', { min: COVER_RULE.min, max: COVER_RULE.max })}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 14 },
  days: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xxs },
  day: { gap: space.xxs, padding: space.xxs },
  seventh: { flex: 1 },
  quarter: { width: '25%' },
  input: {
    ...typeStyle('heading'),
    width: '100%',
    minHeight: size.target,
    padding: 0,
    textAlign: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    color: colors.text,
    backgroundColor: colors.muted,
  },
  zero: { color: colors.tertiary, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger, color: colors.danger },
}));
