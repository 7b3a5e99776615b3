import type { Instant } from '@office/core/common';
import type { Notice } from '@office/core/inbox';
import type { SubjectKind } from '@office/core/notices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Fact, nameOf, Row, Stack, Text, type IconName } from '@/components/common';
import { formatAgo } from '@/i18n/dates';
import { colors, radius } from '@/theme';

const ICONS: Record<SubjectKind, IconName> = {
  scheduleItem: 'calendar-outline',
  board: 'albums-outline',
  task: 'checkbox-outline',
  activity: 'ticket-outline',
  article: 'newspaper-outline',
  topic: 'chatbubbles-outline',
  member: 'person-outline',
};

interface NoticeCardProps {
  notice: Notice;
  now: Instant;
  onPress: () => void;
}

export function NoticeCard({ notice, now, onPress }: NoticeCardProps): ReactElement {
  const { t } = useTranslation('inbox');
  const isUnread = notice.readAt === null;
  return (
    <Card onPress={onPress}>
      <Row gap="medium">
        <Avatar person={notice.actor} size={45} />
        <Stack fill gap="tiny">
          <Text color={isUnread ? 'body' : 'muted'}>
            {t(`headlines.${notice.kind}`, { actor: nameOf(notice.actor) })}
          </Text>
          <Text variant={isUnread ? 'strong' : 'label'} color={isUnread ? 'accentText' : 'body'}>
            {notice.title}
          </Text>
          <Fact icon={ICONS[notice.subjectKind]} text={formatAgo(notice.createdAt, now)} />
        </Stack>
        {isUnread && <View role="img" aria-label={t('unread')} style={styles.dot} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.accent },
});
