import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';

import { colors, fonts, type ColorName } from '@/theme';

export type Bar = { label: string; value: number };

export interface BarPlotProps {
  bars: Bar[];
  horizontal?: boolean;
  color?: ColorName;
  width: number;
  height: number;
}

// Leaves room for the figure at the end of the longest bar.
const HEADROOM = 1.15;

export default function BarPlot({
  bars,
  horizontal,
  color = 'accent',
  ...size
}: BarPlotProps): ReactElement {
  return (
    <BarChart
      {...size}
      // By index, since two bars may have the same label.
      data={bars.map(({ value }, index) => ({ key: String(index), value }))}
      xKey="key"
      yKey="value"
      formatXLabel={(key) => bars[Number(key)]?.label ?? ''}
      formatYLabel={(value) => String(Math.round(value))}
      yDomain={[0, HEADROOM * Math.max(1, ...bars.map(({ value }) => value))]}
      orientation={horizontal ? 'horizontal' : 'vertical'}
      showValuesOnTopOfBars
      showHorizontalGridLines={false}
      showXAxisLabels={!horizontal}
      showYAxisLabels={Boolean(horizontal)}
      theme={{
        background: 'transparent',
        plotBackground: 'transparent',
        text: colors.text,
        mutedText: colors.body,
        series: [colors[color]],
        typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
      }}
    />
  );
}
