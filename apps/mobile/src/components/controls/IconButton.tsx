import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, size, type ColorName } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Tappable, type ActionProps } from '../basics/Tappable';

interface IconButtonProps extends ActionProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  ...action
}: IconButtonProps): ReactElement {
  return (
    <Tappable {...action} aria-label={label} style={styles.button}>
      <Icon name={icon} color={color} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
