import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { SlideInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radius, size, space } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { hideToast, useToast } from './toasts';

const BRIEF_MS = 3000;
const LONG_MS = 8000;

export function ToastView(): ReactElement | null {
  const { t } = useTranslation();
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.kind === 'failure' || toast.action ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { kind, message, action } = toast;
  return (
    <View style={[styles.place, { top: top + space.small }]}>
      <Animated.View
        role="alert"
        entering={SlideInUp.duration(200)}
        style={[styles.toast, styles[kind]]}
      >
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
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.medium,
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
