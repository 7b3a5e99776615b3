import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Dialog, Row, Text } from '@/components';
import { useShortcut } from '@/navigation/useShortcut';
import { colors, layout, radius, space } from '@/theme';

const SHORTCUTS = [
  { job: 'search', keys: ['/', 'Ctrl+K'] },
  { job: 'create', keys: ['c'] },
  { job: 'next', keys: ['↓', 'j'] },
  { job: 'previous', keys: ['↑', 'k'] },
  { job: 'open', keys: ['Enter'] },
  { job: 'close', keys: ['Esc'] },
  { job: 'list', keys: ['?'] },
] as const;

/** The list of keys, which `?` opens. */
export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  useShortcut('?', () => setOpen(true));
  if (!open) return null;
  return (
    <Dialog title={t('shortcuts.title')} onClose={() => setOpen(false)}>
      {SHORTCUTS.map(({ job, keys }) => (
        <Row key={job}>
          <Text variant="label" style={layout.fill}>
            {t(`shortcuts.${job}`)}
          </Text>
          {keys.map((key) => (
            <Text key={key} variant="bodyStrong" centered style={styles.key}>
              {key}
            </Text>
          ))}
        </Row>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  key: {
    minWidth: 30,
    paddingVertical: space.tiny,
    paddingHorizontal: space.small,
    borderRadius: radius.field,
    backgroundColor: colors.control,
  },
});
