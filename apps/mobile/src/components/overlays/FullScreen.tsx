import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceHeading } from '@/platform/modalLayer';
import { colors, layout, space } from '@/theme';

import { Row } from '../basics/Stack';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Layer } from './Layer';

interface FullScreenProps {
  title: string;
  /** Icon buttons, at the end of the title's row. */
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog that takes the whole window. Open for as long as it is mounted. */
export function FullScreen({ title, actions, onClose, children }: FullScreenProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <Layer title={title} onClose={onClose}>
      <View style={[styles.page, safeArea]}>
        <Row gap="tiny" style={styles.head}>
          <IconButton icon="close" color="text" label={t('close')} onPress={onClose} />
          <Text
            ref={announceHeading}
            variant="strong"
            role="heading"
            aria-level={2}
            numberOfLines={2}
            style={layout.fill}
          >
            {title}
          </Text>
          {actions}
        </Row>
        {children}
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  head: { padding: space.small },
});
