import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceHeading } from '@/platform/modalLayer';
import { colors, layout, radius, size, space, useIsWideWindow } from '@/theme';

import { Row, Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Scroller } from '../layout/Scroller';
import { Layer } from './Layer';

/** A tall panel's share of the window. Above a keyboard, it takes all the room that is left. */
const TALL_SHARE = 0.85;

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** For content that scrolls itself, such as a list: it gets a fixed height and no padding. */
  tall?: boolean;
}

function Overlay({
  title,
  onClose,
  children,
  footer,
  tall,
  docked,
}: DialogProps & { docked?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <Layer title={title} onClose={onClose}>
      <View style={[styles.scrim, safeArea, docked ? styles.dock : { paddingBottom: bottom }]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.panel,
            tall ? [layout.shrink, { height: TALL_SHARE * height }] : styles.fitted,
            docked && [styles.sheet, { paddingBottom: bottom }],
          ]}
        >
          <Row style={[styles.head, tall && styles.tallHead]}>
            <Text
              ref={announceHeading}
              variant="dialogTitle"
              role="heading"
              aria-level={2}
              style={layout.fill}
            >
              {title}
            </Text>
            <IconButton icon="close" color="text" label={t('close')} onPress={onClose} />
          </Row>
          {tall ? (
            <View style={layout.fill}>{children}</View>
          ) : (
            <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
          )}
          {footer ? (
            <Stack gap="small" style={tall ? styles.tallFooter : styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </View>
    </Layer>
  );
}

/** Open for as long as it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  return <Overlay {...props} />;
}

/** A picker: at the bottom of a phone, and centred on a wide screen. Open while mounted. */
export function Sheet(props: DialogProps): ReactElement {
  return <Overlay {...props} docked={!useIsWideWindow()} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dock: { justifyContent: 'flex-end' },
  panel: {
    width: '90%',
    maxWidth: size.dialog,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  sheet: { width: '100%', maxWidth: '100%', borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  fitted: { maxHeight: '90%' },
  head: { padding: space.medium, paddingLeft: space.large, paddingBottom: space.tiny },
  tallHead: { paddingLeft: space.medium, paddingRight: space.tiny },
  content: { gap: space.medium, padding: space.large, paddingTop: space.tiny },
  footer: { padding: space.large, paddingTop: 0 },
  tallFooter: { padding: space.medium },
});
