import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useColors } from '@/design-system/theme';
import type { DatedFigures } from '@/models/figures/breakdowns';

const BAR_SHARE = 0.72;

type Props = {
  bars: DatedFigures[];
  selected: DatedFigures | undefined;
  highest: number;
  width: number;
  height: number;
};

/** The only file that imports the chart library, so that it loads on first use. */
export default function Bars({ bars, selected, highest, width, height }: Props): ReactNode {
  const colors = useColors();
  const barWidth = (width / bars.length) * BAR_SHARE;
  const spacing = width / bars.length - barWidth;
  const corner = Math.min(barWidth / 2.5, 6);
  return (
    <View testID="hours-bars">
      <BarChart
        stackData={bars.map(({ minutes, overtimeMinutes }) => ({
          stacks: [
            { value: minutes - overtimeMinutes, color: colors.accent },
            ...(overtimeMinutes > 0 ? [{ value: overtimeMinutes, color: colors.warning }] : []),
          ],
        }))}
        maxValue={Math.max(1, highest)}
        width={width}
        height={height}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={spacing / 2}
        endSpacing={0}
        stackBorderTopLeftRadius={corner}
        stackBorderTopRightRadius={corner}
        highlightEnabled
        highlightedBarIndex={selected ? bars.indexOf(selected) : -1}
        lowlightOpacity={0.35}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  );
}
