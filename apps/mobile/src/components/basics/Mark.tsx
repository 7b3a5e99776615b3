import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { colors } from '@/theme';

/** The product's mark: three rooms and a round table. */
export function Mark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Rect x={1} y={1} width={14} height={14} rx={4} fill={colors.accent} />
      <Rect x={1} y={17} width={14} height={14} rx={4} fill={colors.accent} />
      <Rect x={17} y={17} width={14} height={14} rx={4} fill={colors.accent} />
      <Circle cx={24} cy={8} r={7} fill={colors.link} />
    </Svg>
  );
}
