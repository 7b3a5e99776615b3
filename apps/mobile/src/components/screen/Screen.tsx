import { use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton, PlaceAdd, Row, Text, type AddAction } from '@/components';
import { ClosesPanel } from '@/navigation/panes';
import { useGoBack } from '@/navigation/useGoBack';
import { colors, layout, size, space, useIsWide, useIsWideWindow } from '@/theme';

import { usePageTitle } from './usePageTitle';

interface ScreenProps {
  /** Icon buttons, at the end of the title's row. */
  actions?: ReactNode;
  /** For content that fills a wide window, so that the title lines up with it. */
  fullWidth?: boolean;
  children: ReactNode;
}

function AddButton({ style, ...add }: AddAction & { style?: ViewStyle }): ReactElement {
  if (!useIsWide()) return <IconButton icon="add-circle" {...add} />;
  return (
    <View style={[styles.add, style]}>
      <Button compact icon="add" {...add} />
    </View>
  );
}

/** The first screen of a tab. */
export function TabScreen({
  title,
  actions,
  fullWidth,
  children,
}: ScreenProps & { title: string }): ReactElement {
  const [add, placeAdd] = useState<AddAction>();
  usePageTitle(title);
  return (
    <View style={layout.fill}>
      <Row wrap gap="tiny" style={[styles.top, layout.gutter, !fullWidth && layout.readable]}>
        <Text variant="screenTitle" role="heading" aria-level={1} style={styles.tabTitle}>
          {title}
        </Text>
        <Row gap="tiny">
          {actions}
          {add && <AddButton {...add} />}
        </Row>
      </Row>
      <PlaceAdd value={placeAdd}>{children}</PlaceAdd>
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
  const [add, placeAdd] = useState<AddAction>();
  // On a phone, this row is the screen's only header.
  const isHeader = !useIsWideWindow();
  const [icon, label] = use(ClosesPanel)
    ? (['close', t('closePanel')] as const)
    : (['arrow-back', t('back')] as const);
  usePageTitle(title ?? caption);
  return (
    <View style={[layout.fill, { marginBottom: bottom }]}>
      <Row
        gap="tiny"
        style={[
          styles.top,
          styles.stackTop,
          isHeader ? styles.header : !fullWidth && layout.readable,
        ]}
      >
        <IconButton icon={icon} label={label} onPress={goBack} />
        <View style={layout.fill}>
          {title ? (
            <Text variant="dialogTitle" role="heading" aria-level={1} numberOfLines={2}>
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
        {add && <AddButton {...add} style={styles.stackAdd} />}
      </Row>
      <PlaceAdd value={placeAdd}>{children}</PlaceAdd>
    </View>
  );
}

export function DetailTitle({ children }: { children: string }): ReactElement {
  usePageTitle(children);
  return (
    <Text variant="detailTitle" color="accentText" role="heading" aria-level={1} selectable>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: size.header, paddingVertical: 6, alignContent: 'center' },
  // With large text the actions move to a line of their own, and the title stays in one piece.
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  stackTop: { paddingHorizontal: space.tiny },
  header: {
    minHeight: size.button,
    marginBottom: space.small,
    paddingVertical: 2,
    backgroundColor: colors.bar,
  },
  add: { marginLeft: space.small },
  stackAdd: { marginRight: space.medium - space.tiny },
});
