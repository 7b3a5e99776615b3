import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Tappable, Text, type ActionProps, type IconName } from '@/components';
import { layout } from '@/theme';

import { fieldStyles } from './Field';

interface PickerBoxProps extends ActionProps {
  label: string;
  /** The current choice, in words. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
}

/** Looks like a field, and opens a picker. */
export function PickerBox({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  invalid,
  ...action
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const shown = value ?? placeholder ?? t('choose');
  return (
    <Tappable
      {...action}
      aria-label={`${label}: ${shown}`}
      style={[fieldStyles.box, fieldStyles.button, invalid && fieldStyles.invalid]}
    >
      <Text variant="label" color={value ? 'inputText' : 'inputHint'} style={layout.fill}>
        {shown}
      </Text>
      <Icon name={icon} color="inputText" size={18} />
    </Tappable>
  );
}
