import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, space, type ColorName } from '@/theme';

import { Icon } from '../basics/Icon';
import { LinkedText } from '../basics/LinkedText';
import { Row } from '../basics/Stack';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';

export function FactTiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tiles}>{children}</View>;
}

interface FactTileProps {
  label: string;
  value: string;
  detail?: string;
  color?: ColorName;
  onEdit?: () => void;
}

export function FactTile({ label, value, detail, color, onEdit }: FactTileProps): ReactElement {
  const Value = onEdit ? Text : LinkedText;
  const content = (
    <>
      <Row>
        <Text color="muted" style={layout.fill}>
          {label}
        </Text>
        {onEdit && <Icon name="pencil" color="accent" size={15} />}
      </Row>
      <Value variant="strong" color={color}>
        {value}
      </Value>
      {detail ? <Text color="muted">{detail}</Text> : null}
    </>
  );
  return onEdit ? (
    <Tappable onPress={onEdit} style={styles.tile}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.tile}>{content}</View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.medium },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '40%',
    gap: space.tiny,
    padding: space.medium,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
});
