import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '@/components';
import { useGoBack } from '@/navigation/useGoBack';
import { layout, size, space } from '@/theme';

import { usePageTitle } from './usePageTitle';

interface ScreenProps {
  /** Icon buttons, at the end of the title's row. */
  actions?: ReactNode;
  /** For content that fills a wide window, so that the title lines up with it. */
  fullWidth?: boolean;
  children: ReactNode;
}

/** The first screen of a tab. */
export function TabScreen({
  title,
  actions,
  fullWidth,
  children,
}: ScreenProps & { title: string }): ReactElement {
  usePageTitle(title);
  return (
    <View style={layout.fill}>
      <Row wrap gap="tiny" style={[styles.top, layout.gutter, !fullWidth && layout.readable]}>
        <Text variant="screenTitle" role="heading" style={styles.tabTitle}>
          {title}
        </Text>
        <Row gap="tiny">{actions}</Row>
      </Row>
      {children}
    </View>
  );
}

interface StackScreenProps extends ScreenProps {
  title?: string;
  /** Stands in for a detail's heading while that is scrolled out of view. */
  caption?: string;
}

/** A screen with a way back. A detail has no `title` here: its one heading is a `DetailTitle`. */
export function StackScreen({
  title,
  caption,
  actions,
  fullWidth,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { bottom } = useSafeAreaInsets();
  usePageTitle(title ?? caption);
  return (
    <View style={[layout.fill, { marginBottom: bottom }]}>
      <Row gap="tiny" style={[styles.top, styles.stackTop, !fullWidth && layout.readable]}>
        <IconButton icon="arrow-back" label={t('back')} onPress={goBack} />
        <View style={layout.fill}>
          {title ? (
            <Text variant="dialogTitle" role="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {caption ? (
            <Text variant="bodyStrong" numberOfLines={2}>
              {caption}
            </Text>
          ) : null}
        </View>
        {actions}
      </Row>
      {children}
    </View>
  );
}

export function DetailTitle({ children }: { children: string }): ReactElement {
  usePageTitle(children);
  return (
    <Text variant="detailTitle" color="accentText" role="heading" selectable>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: size.touch + 20, paddingVertical: 10 },
  // With large text the actions move to a line of their own, and the title stays in one piece.
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  stackTop: { paddingHorizontal: space.tiny },
});
