import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';

import { colors, faces } from '@/theme';

import type { BarsProps } from './bars';

// Leaves room for the figure above the tallest bar.
const HEADROOM = 1.1;

export default function BarPlot({
  bars,
  color,
  most,
  ...size
}: BarsProps & { width: number; height: number }): ReactElement {
  return (
    <BarChart
      {...size}
      // By index, since two bars may have the same label.
      data={bars.map(({ value }, index) => ({ key: String(index), value }))}
      xKey="key"
      yKey="value"
      formatXLabel={(key) => bars[Number(key)]?.label ?? ''}
      yDomain={[0, HEADROOM * most]}
      showValuesOnTopOfBars
      showHorizontalGridLines={false}
      showYAxisLabels={false}
      theme={{
        background: 'transparent',
        plotBackground: 'transparent',
        text: colors.text,
        mutedText: colors.body,
        series: [colors[color]],
        typography: { fontFamily: faces.regular.fontFamily, axisLabelSize: 12 },
      }}
    />
  );
}
