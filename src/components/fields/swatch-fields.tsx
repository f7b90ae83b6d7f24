import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footnote } from '@/design-system/card';
import { Icon } from '@/design-system/icon';
import { Column } from '@/design-system/layout';
import { useNarrowScreen } from '@/design-system/room';
import type { ChoiceProps } from '@/design-system/segmented';
import { Tappable } from '@/design-system/tappable';
import { themedStyles } from '@/design-system/theme';
import { radius, size } from '@/design-system/tokens';
import { PALETTE, type PaletteName } from '@/models/palette';

type Props<Value> = ChoiceProps<Value> & { draw: (value: Value) => ReactNode };

/** Choices that are pictures. Their labels are for screen readers. */
export function SwatchField<Value extends string>({
  label,
  options,
  value,
  onChange,
  draw,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const width = useNarrowScreen() ? '25%' : '16.66%';
  return (
    <Column gap="xs">
      <Footnote>{label}</Footnote>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Tappable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.swatch, { width }, option.value === value && styles.chosen]}
          >
            {draw(option.value)}
          </Tappable>
        ))}
      </View>
    </Column>
  );
}

export function ColorField({
  value,
  onChange,
}: {
  value: string;
  onChange: (colorHex: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const options = (Object.keys(PALETTE) as PaletteName[]).map((name) => ({
    value: PALETTE[name],
    label: t(`palette.${name}`),
  }));
  return (
    <SwatchField<string>
      label={t('palette.title')}
      options={options}
      value={value}
      onChange={onChange}
      draw={(color) => (
        <View style={[styles.dot, { backgroundColor: color }]}>
          {color === value && <Icon glyph={Check} size={18} color="heroShade" />}
        </View>
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.selected },
  dot: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
}));
