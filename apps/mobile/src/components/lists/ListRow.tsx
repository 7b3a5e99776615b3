import type { Person } from '@office/core/organization';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, space, tint, tones, type Tone } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../basics/Stack';
import { Tappable, type ActionProps } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { Avatar, nameOf } from '../display/Avatar';

interface ListRowProps extends Partial<ActionProps> {
  title: string;
  detail?: string;
  /** An icon, or anything else that stands before the title. */
  lead?: IconName | ReactElement;
  tone?: Tone;
  /** Pills or buttons at the end, outside the row's own button. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  lead,
  tone,
  children,
  onPress,
  ...action
}: ListRowProps): ReactElement {
  const ink = tone ? tones[tone].text : 'text';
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
        <Tappable {...action} onPress={onPress} style={styles.content}>
          {content}
          {!children && !tone && <Icon name="chevron-forward" size={18} />}
        </Tappable>
      ) : (
        <View style={styles.content}>{content}</View>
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
  return <ListRow {...row} title={nameOf(person)} lead={<Avatar person={person} size={45} />} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radius.row, backgroundColor: colors.card },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: 60,
    paddingVertical: 10,
    paddingHorizontal: space.medium,
    borderRadius: radius.row,
  },
  end: { paddingRight: 10 },
});
