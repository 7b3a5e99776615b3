import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radius, size, space } from '@/theme';

import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { SlideIn } from './SlideIn';
import { hideToast, useToast, type Toast } from './toasts';

function SlidingToast({ kind, message, action }: Toast): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.place, { top: top + space.small }]}>
      <SlideIn role="alert" style={[styles.toast, styles[kind]]}>
        <Icon name={kind === 'success' ? 'checkmark-circle' : 'alert-circle'} color="text" />
        <Text variant="bodyStrong" style={layout.fill}>
          {message}
        </Text>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="strong">{action.label}</Text>
          </Tappable>
        )}
        <IconButton icon="close" label={t('close')} color="text" onPress={hideToast} />
      </SlideIn>
    </View>
  );
}

export function ToastView(): ReactElement | null {
  const { toast } = useToast();
  return toast && <SlidingToast {...toast} />;
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    // Clear of the back arrow, which is often the next tap.
    left: size.touch + space.small,
    right: space.medium,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    width: '100%',
    maxWidth: size.dialog,
    paddingVertical: space.tiny,
    paddingLeft: space.medium,
    borderRadius: radius.row,
  },
  success: { backgroundColor: colors.success },
  failure: { backgroundColor: colors.destructive },
  action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.small },
});
