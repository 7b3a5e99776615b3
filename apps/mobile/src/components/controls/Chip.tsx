import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, layout, radius, size, space } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../basics/Stack';
import { Tappable, type ActionProps } from '../basics/Tappable';
import { Text } from '../basics/Text';

interface ChipProps extends ActionProps {
  label: string;
  /** Makes it a filter that is on or off. Without it, the chip is a button. */
  selected?: boolean;
  icon?: IconName;
  'aria-label'?: string;
}

export function Chip({
  label,
  selected,
  icon = selected ? 'checkmark' : undefined,
  ...action
}: ChipProps): ReactElement {
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Tappable
      {...action}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={styles.target}
    >
      <Row gap="tiny" style={[styles.chip, selected && styles.selected]}>
        <Text color={ink} style={layout.shrink}>
          {label}
        </Text>
        {icon && <Icon name={icon} color={ink} size={16} />}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.dialog,
  },
  chip: {
    paddingVertical: space.small,
    paddingHorizontal: space.medium,
    borderRadius: radius.dialog,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.accent },
});
