import { lazy, Suspense, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BarRows } from './BarRows';
import type { BarsProps } from './bars';

// The chart library is large and few screens draw with it, so the web build loads it on demand.
const BarPlot = lazy(() => import('./BarPlot'));

const PLOT_HEIGHT = 200;

function UprightBars(props: BarsProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={{ height: PLOT_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Suspense>{width > 0 && <BarPlot {...props} width={width} height={PLOT_HEIGHT} />}</Suspense>
    </View>
  );
}

interface BarChartProps extends Pick<BarsProps, 'bars'> {
  /** What the chart shows. A screen reader hears it, and then every bar. */
  label: string;
  color?: BarsProps['color'];
  most?: BarsProps['most'];
  /** For labels that are names, of any length. */
  horizontal?: boolean;
}

export function BarChart({
  label,
  bars,
  color = 'accent',
  most = Math.max(1, ...bars.map(({ value }) => value)),
  horizontal,
}: BarChartProps): ReactElement {
  const Bars = horizontal ? BarRows : UprightBars;
  const spoken = bars.map((bar) => `${bar.label}: ${bar.value}`).join(', ');
  return (
    <View accessible role="img" aria-label={`${label}. ${spoken}`}>
      <View aria-hidden>
        <Bars bars={bars} color={color} most={most} />
      </View>
    </View>
  );
}
