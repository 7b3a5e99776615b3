import type { Person } from '@office/core/organization';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { revealsActions, rowActions } from '@/platform/hover';
import { rowProps } from '@/platform/keys';
import { colors, layout, radius, size, space, tint, tones, useIsCompact, type Tone } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../basics/Stack';
import { Tappable, type ActionProps } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { Avatar, nameOf } from '../display/Avatar';
import { OpenMark } from './OpenMark';

const VARIANTS = { title: 'strong', afterIcon: 'label', detail: 'body' } as const;
const COMPACT_VARIANTS = { title: 'bodyStrong', afterIcon: 'body', detail: 'meta' } as const;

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
  const isCompact = useIsCompact();
  const variants = isCompact ? COMPACT_VARIANTS : VARIANTS;
  const contentStyle = [styles.content, isCompact && styles.compact];
  const content = (
    <>
      {typeof lead === 'string' ? <Icon name={lead} color={ink} /> : lead}
      <View style={layout.fill}>
        <Text variant={typeof lead === 'string' ? variants.afterIcon : variants.title} color={ink}>
          {title}
        </Text>
        {detail ? (
          <Text variant={variants.detail} color={tone ? 'body' : 'muted'}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View {...revealsActions} style={[styles.row, tone && { backgroundColor: tint(tone) }]}>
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
        <Row {...rowActions} gap="tiny" style={styles.end}>
          {children}
        </Row>
      ) : null}
    </View>
  );
}

export function RowAvatar({ person }: { person: Person }): ReactElement {
  return <Avatar person={person} size={useIsCompact() ? 32 : 45} />;
}

export function PersonRow({
  person,
  ...row
}: Omit<ListRowProps, 'title' | 'lead'> & { person: Person }): ReactElement {
  return (
    <ListRow
      {...row}
      title={nameOf(person)}
      opens={person.id}
      lead={<RowAvatar person={person} />}
    />
  );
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
