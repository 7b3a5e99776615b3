import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { background, layout, radius, space, tint, tones, type Tone } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../basics/Stack';
import { Text } from '../basics/Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Pill = memo(function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  return (
    <Row gap="tiny" style={[styles.pill, background(tint(tone))]}>
      {icon && <Icon name={icon} color={tones[tone].text} size={13} />}
      <Text variant="metaStrong" color={tones[tone].text} style={layout.shrink}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingVertical: space.tiny,
    paddingHorizontal: 10,
    borderRadius: radius.card,
  },
});
