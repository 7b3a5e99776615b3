import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice, type Option } from '../controls/Choice';
import { Sheet } from './Dialog';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
  /** Choosing changes something on the server. */
  writes?: boolean;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChoose,
  onClose,
  writes,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, index) => (
          <Choice
            key={index}
            role="radio"
            label={option.label}
            detail={option.detail}
            checked={option.value === value}
            writes={writes}
            onChange={() => {
              onClose();
              onChoose(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
