import type { Instant } from '@office/core/common';
import type { Notice } from '@office/core/inbox';
import type { SubjectKind } from '@office/core/notices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, nameOf, Pill, Row, Stack, Text, type IconName } from '@/components/common';
import { formatAgo } from '@/i18n/dates';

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
        <Icon name={ICONS[notice.subjectKind]} color={isUnread ? 'accent' : 'muted'} size={24} />
        <Stack fill gap="tiny">
          <Text color={isUnread ? 'body' : 'muted'}>
            {t(`headlines.${notice.kind}`, { actor: nameOf(notice.actor) })}
          </Text>
          <Text variant={isUnread ? 'strong' : 'label'} color={isUnread ? 'accentText' : 'body'}>
            {notice.title}
          </Text>
          <Row>
            {isUnread && <Pill tone="accent" label={t('unread')} />}
            <Text variant="meta">{formatAgo(notice.createdAt, now)}</Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
