import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, radius, space, tint, tones, type Tone } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../basics/Stack';
import { Text } from '../basics/Text';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** A button at the end. */
  children?: ReactNode;
}

export function Banner({
  message,
  tone = 'toDo',
  icon = 'information-circle-outline',
  children,
}: BannerProps): ReactElement {
  return (
    <Row role="status" style={[styles.banner, { backgroundColor: tint(tone) }]}>
      <Icon name={icon} color={tones[tone].text} />
      <Text color="text" style={layout.fill}>
        {message}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 10, paddingHorizontal: space.medium, borderRadius: radius.row },
});
