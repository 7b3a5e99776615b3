import { memo, type ReactElement } from 'react';

import { layout, type ColorName } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../basics/Stack';
import { Text } from '../basics/Text';

interface FactProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A small icon and a few words, for the foot of a card. */
export const Fact = memo(function Fact({ icon, text, color = 'muted' }: FactProps): ReactElement {
  return (
    <Row gap="tiny" style={layout.shrink}>
      <Icon name={icon} color={color} size={15} />
      <Text variant="meta" color={color} style={layout.shrink}>
        {text}
      </Text>
    </Row>
  );
});
