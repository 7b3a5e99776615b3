import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, size, space } from '@/theme';

import { Icon } from '../basics/Icon';
import { Tappable, type ActionProps } from '../basics/Tappable';
import { Text } from '../basics/Text';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoiceProps extends Omit<ActionProps, 'onPress'> {
  role: 'checkbox' | 'radio' | 'switch';
  label: string;
  detail?: string;
  lead?: ReactElement;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

function Indicator({ role, checked }: Pick<ChoiceProps, 'role' | 'checked'>): ReactElement {
  if (role !== 'switch') {
    return (
      <Icon
        name={MARKS[role][checked ? 'on' : 'off']}
        color={checked ? 'accent' : 'muted'}
        size={24}
      />
    );
  }
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** A check box, a radio button or a switch. The whole row is its target. */
export function Choice({
  role,
  label,
  detail,
  lead,
  checked,
  onChange,
  ...action
}: ChoiceProps): ReactElement {
  const mark = <Indicator role={role} checked={checked} />;
  const markLeads = role !== 'switch' && !lead;
  return (
    <Tappable
      {...action}
      role={role}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      {markLeads ? mark : lead}
      <View style={layout.fill}>
        <Text variant="label">{label}</Text>
        {detail ? <Text color="muted">{detail}</Text> : null}
      </View>
      {!markLeads && mark}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: size.touch,
    paddingVertical: space.tiny,
    borderRadius: radius.field,
  },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.secondary },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.text },
});
