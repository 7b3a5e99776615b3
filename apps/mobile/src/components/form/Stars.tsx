import { useRef, type KeyboardEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';

import { Icon, Row, Tappable } from '@/components';
import { radius, size } from '@/theme';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

interface StarsProps {
  label: string;
  count: number;
  /** From 1 to `count`, or 0 until one is chosen. */
  value: number;
  onChange: (value: number) => void;
}

/** A score, as a radio group: it is one tab stop, and the arrow keys move within it. */
export function Stars({ label, count, value, onChange }: StarsProps): ReactElement {
  const { t } = useTranslation();
  const stars = useRef(new Map<number, View | null>());

  const keyboard = {
    onKeyDown(event: KeyboardEvent): void {
      const step = STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      const next = Math.min(count, Math.max(1, value + step));
      onChange(next);
      stars.current.get(next)?.focus();
    },
  };

  return (
    <Row role="radiogroup" aria-label={label} gap="tiny" {...(keyboard as object)}>
      {Array.from({ length: count }, (_, index) => index + 1).map((score) => (
        <Tappable
          key={score}
          ref={(star) => void stars.current.set(score, star)}
          role="radio"
          aria-label={t('stars', { count: score })}
          aria-checked={score === value}
          tabIndex={score === Math.max(1, value) ? 0 : -1}
          onPress={() => onChange(score)}
          style={styles.star}
        >
          <Icon
            name={score <= value ? 'star' : 'star-outline'}
            color={score <= value ? 'accent' : 'muted'}
            size={34}
          />
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {
    width: size.button,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
