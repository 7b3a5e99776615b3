import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { colors, type ColorName } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, color = 'muted', size = 22 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
