import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/components/use-wording';
import { deferred } from '@/design-system/deferred';
import { gestureGuard } from '@/design-system/gesture-guard';
import { Column, Inline } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { themedStyles } from '@/design-system/theme';
import { space } from '@/design-system/tokens';
import { dayOfMonth } from '@/models/dates/iso-date';
import type { DatedFigures } from '@/models/figures/breakdowns';
import { capitalised } from '@/models/locale/formatters';

const Bars = deferred(() => import('./bars'));

const HEIGHT = 112;
const TICK_WIDTH = 24;

type Props = {
  step: 'day' | 'month';
  bars: DatedFigures[];
  /** The same figures in words, for screen readers. */
  description: string;
  selected: DatedFigures | undefined;
  onTap: (bar: DatedFigures | undefined) => void;
};

export function HoursChart({ step, bars, description, selected, onTap }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const column = width / bars.length;
  const highest = Math.max(...bars.map(({ minutes }) => minutes));
  const ticks = bars.flatMap(({ date }, index) => {
    if (step === 'month') return { index, text: capitalised(format.date(date, 'month')).charAt(0) };
    return index % 7 === 0 ? { index, text: String(dayOfMonth(date)) } : [];
  });

  return (
    <Column gap="xs" accessible role="img" aria-label={description}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Bars bars={bars} highest={highest} selected={selected} width={width} height={HEIGHT} />
        )}
        {/* A bar is too thin for a thumb, so a tap anywhere picks the nearest. */}
        <View
          testID="hours-chart"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => {
            if (gestureGuard.allowsTap()) onTap(bars[Math.floor(nativeEvent.locationX / column)]);
          }}
        />
      </View>
      <View style={styles.axis}>
        {width > 0 &&
          ticks.map(({ index, text }) => (
            <Text
              key={index}
              variant="cell"
              color="tertiary"
              centered
              style={[styles.tick, { left: (index + 0.5) * column - TICK_WIDTH / 2 }]}
            >
              {text}
            </Text>
          ))}
      </View>
      <Inline wrap style={styles.legend}>
        <Text variant="caption" color="tertiary">
          {t('stats.highest', { hours: format.hours(highest) })}
        </Text>
        {bars.some(({ overtimeMinutes }) => overtimeMinutes > 0) && (
          <Inline>
            <View style={styles.overtimeKey} />
            <Text variant="caption" color="tertiary">
              {t('pay.category.overtime')}
            </Text>
          </Inline>
        )}
      </Inline>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plot: { height: HEIGHT + 1, overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.line },
  axis: { height: space.lg },
  tick: { position: 'absolute', width: TICK_WIDTH },
  legend: { justifyContent: 'space-between' },
  overtimeKey: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.warning },
}));
