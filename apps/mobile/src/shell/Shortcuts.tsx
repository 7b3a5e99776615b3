import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Dialog, Row, Text } from '@/components';
import { useShortcut } from '@/navigation/useShortcut';
import { colors, layout, radius, space } from '@/theme';

/** The list of keys, which `?` opens. */
export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  useShortcut('?', () => setOpen(true));
  if (!open) return null;

  const shortcuts = [
    {
      job: 'search',
      keys: ['/', /Mac|iPad/.test(navigator.userAgent) ? '⌘K' : t('shortcuts.controlK')],
    },
    { job: 'create', keys: ['c'] },
    { job: 'next', keys: ['↓', 'j'] },
    { job: 'previous', keys: ['↑', 'k'] },
    { job: 'open', keys: ['Enter'] },
    { job: 'close', keys: ['Esc'] },
    { job: 'list', keys: ['?'] },
  ] as const;
  return (
    <Dialog title={t('shortcuts.title')} onClose={() => setOpen(false)}>
      {shortcuts.map(({ job, keys }) => (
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
