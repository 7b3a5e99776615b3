import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusReturn } from '@/platform/focusReturn';
import { colors, layout, radius, size, space, useIsWide } from '@/theme';

import { Row, Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { createLayers } from './layers';

const useIsOnTop = createLayers();

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** For content that scrolls itself, such as a list: it gets a fixed height and no padding. */
  tall?: boolean;
}

interface PlacedOverlayProps extends OverlayProps {
  place: 'centre' | 'bottom';
  above?: ReactNode;
}

export function Overlay({
  place,
  title,
  onClose,
  children,
  footer,
  tall,
  above,
}: PlacedOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isOnTop = useIsOnTop();
  const docked = !useIsWide() && place === 'bottom';
  useFocusReturn();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // A phone hides a covered modal from screen readers by itself.
      aria-hidden={Platform.OS === 'web' && !isOnTop}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top }, docked && styles.dock]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.panel,
            tall && styles.tall,
            docked && [styles.sheet, { paddingBottom: bottom }],
          ]}
        >
          <Row style={[styles.head, tall && styles.tallHead]}>
            <Text variant="dialogTitle" role="heading" aria-level={2} style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" color="text" label={t('close')} onPress={onClose} />
          </Row>
          {tall ? (
            <View style={layout.fill}>{children}</View>
          ) : (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
          {footer ? (
            <Stack gap="small" style={tall ? styles.tallFooter : styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dock: { justifyContent: 'flex-end' },
  panel: {
    width: '90%',
    maxWidth: size.dialog,
    maxHeight: '90%',
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  sheet: { width: '100%', maxWidth: '100%', borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  tall: { height: '85%' },
  head: { padding: space.medium, paddingLeft: space.large, paddingBottom: space.tiny },
  tallHead: { paddingLeft: space.medium, paddingRight: space.tiny },
  content: { gap: space.medium, padding: space.large, paddingTop: space.tiny },
  footer: { padding: space.large, paddingTop: 0 },
  tallFooter: { padding: space.medium },
});
