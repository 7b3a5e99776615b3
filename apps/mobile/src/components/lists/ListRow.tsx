import type { Person } from '@office/core/organization';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { rowProps } from '@/platform/keys';
import { colors, layout, radius, size, space, tint, tones, useIsCompact, type Tone } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../basics/Stack';
import { Tappable, type ActionProps } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { Avatar, nameOf } from '../display/Avatar';
import { OpenMark } from './OpenMark';

interface ListRowProps extends Partial<ActionProps> {
  title: string;
  detail?: string;
  /** An icon, or anything else that stands before the title. */
  lead?: IconName | ReactElement;
  tone?: Tone;
  /** As for a `Card`. */
  opens?: string;
  /** Pills or buttons at the end, outside the row's own button. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  lead,
  tone,
  opens,
  children,
  onPress,
  ...action
}: ListRowProps): ReactElement {
  const ink = tone ? tones[tone].text : 'text';
  const contentStyle = [styles.content, useIsCompact() && styles.compact];
  const content = (
    <>
      {typeof lead === 'string' ? <Icon name={lead} color={ink} /> : lead}
      <View style={layout.fill}>
        <Text variant={typeof lead === 'string' ? 'label' : 'strong'} color={ink}>
          {title}
        </Text>
        {detail ? <Text color={tone ? 'body' : 'muted'}>{detail}</Text> : null}
      </View>
    </>
  );
  return (
    <View style={[styles.row, tone && { backgroundColor: tint(tone) }]}>
      {onPress ? (
        <Tappable {...action} {...rowProps} onPress={onPress} style={contentStyle}>
          {content}
          {opens && <OpenMark id={opens} borderRadius={radius.row} />}
          {!children && !tone && <Icon name="chevron-forward" size={18} />}
        </Tappable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {children ? (
        <Row gap="tiny" style={styles.end}>
          {children}
        </Row>
      ) : null}
    </View>
  );
}

export function PersonRow({
  person,
  ...row
}: Omit<ListRowProps, 'title' | 'lead'> & { person: Person }): ReactElement {
  const avatar = <Avatar person={person} size={useIsCompact() ? 32 : 45} />;
  return <ListRow {...row} title={nameOf(person)} opens={person.id} lead={avatar} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radius.row, backgroundColor: colors.card },
  content: {
    // So that the open mark goes around the whole row.
    position: 'static',
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: 60,
    paddingVertical: 10,
    paddingHorizontal: space.medium,
    borderRadius: radius.row,
  },
  compact: { minHeight: size.compactRow, paddingVertical: space.tiny },
  end: { paddingRight: 10 },
});
