import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { Text } from 'react-native';

import { styleFor, textColor, type ColorName } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

const glyphOfSize = styleFor((fontSize: number) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
  fontStyle: 'normal',
  fontWeight: 'normal',
  userSelect: 'none',
}));

/** Decoration only: whatever holds it carries the label. `theme/fonts` loads its font. */
export const Icon = memo(function Icon({
  name,
  color = 'muted',
  size = 22,
}: IconProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={[glyphOfSize(size), textColor(color)]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
