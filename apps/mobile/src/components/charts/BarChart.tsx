import { lazy, Suspense, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Bar, BarPlotProps } from './BarPlot';

// The chart library is large and few screens draw with it, so the web build loads it on demand.
const BarPlot = lazy(() => import('./BarPlot'));

const UPRIGHT_HEIGHT = 200;
const ROW_HEIGHT = 34;

interface BarChartProps extends Omit<BarPlotProps, 'width' | 'height'> {
  /** What the chart shows. A screen reader hears it, and then every bar. */
  label: string;
}

function spoken(bars: Bar[]): string {
  return bars.map(({ label, value }) => `${label}: ${value}`).join(', ');
}

/** Counts, as bars that fill the width. Lay them `horizontal` when their labels are words. */
export function BarChart({ label, ...plot }: BarChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const height = plot.horizontal ? (plot.bars.length + 1) * ROW_HEIGHT : UPRIGHT_HEIGHT;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${spoken(plot.bars)}`}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden>
        <Suspense>{width > 0 && <BarPlot {...plot} width={width} height={height} />}</Suspense>
      </View>
    </View>
  );
}
