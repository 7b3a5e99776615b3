import type { Instant } from '@office/core/common';
import { NOTICE_HEADLINES, noticeTitle, type NoticeGroup } from '@office/core/inbox';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Fact, nameOf, Row, RowAvatar, Stack, Text } from '@/components';
import { say } from '@/i18n';
import { formatAgo, formatDay } from '@/i18n/dates';
import { subjects } from '@/navigation/subjects';
import { colors, radius } from '@/theme';

interface NoticeCardProps {
  notice: NoticeGroup;
  now: Instant;
  onOpen: (notice: NoticeGroup) => void;
}

export const NoticeCard = memo(function NoticeCard({
  notice,
  now,
  onOpen,
}: NoticeCardProps): ReactElement {
  const { t } = useTranslation('inbox');
  const isUnread = notice.unreadCount > 0;
  return (
    <Card opens={notice.subjectId} onPress={() => onOpen(notice)}>
      <Row gap="medium">
        <RowAvatar person={notice.actor} />
        <Stack fill gap="tiny">
          {notice.happenings.map(({ kind, actor, otherActorCount: count }) => (
            <Text key={kind} color={isUnread ? 'body' : 'muted'}>
              {say(NOTICE_HEADLINES[kind], { actor: t('actors', { name: nameOf(actor), count }) })}
            </Text>
          ))}
          <Text variant={isUnread ? 'strong' : 'label'} color={isUnread ? 'accentText' : 'body'}>
            {noticeTitle(notice, formatDay, say)}
          </Text>
          <Fact icon={subjects[notice.subjectKind].icon} text={formatAgo(notice.createdAt, now)} />
        </Stack>
        {isUnread && <View role="img" aria-label={t('unread')} style={styles.dot} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.accent },
});
