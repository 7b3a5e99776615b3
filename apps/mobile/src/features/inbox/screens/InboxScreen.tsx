import { noticePath, type Notice } from '@office/core/inbox';
import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '@/api/connection';
import { Button, PagedList } from '@/components';
import { StackScreen } from '@/components/screen';
import { useNow } from '@/hooks/useNow';
import { space } from '@/theme';

import { NoticeCard } from '../components/NoticeCard';
import { useMarkAllRead, useMarkNoticeRead, useNotices, useUnreadCount } from '../hooks/notices';

function MarkAllRead(): ReactElement {
  const { t } = useTranslation('inbox');
  const markAllRead = useMarkAllRead();
  return (
    <View style={styles.action}>
      <Button
        compact
        writes
        kind="quiet"
        icon="checkmark-done"
        label={t('markAllRead')}
        busy={markAllRead.isPending}
        onPress={() => markAllRead.mutate()}
      />
    </View>
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const linkTo = useLinkTo();
  const now = useNow();
  const online = useOnline();
  const notices = useNotices();
  const unreadCount = useUnreadCount();
  const markRead = useMarkNoticeRead();

  function open(notice: Notice): void {
    if (online && notice.readAt === null) markRead.mutate(notice.id);
    linkTo(noticePath(notice));
  }

  return (
    <StackScreen title={t('title')} actions={unreadCount > 0 && <MarkAllRead />}>
      <PagedList
        query={notices}
        gap="small"
        empty={{ icon: 'notifications-outline', title: t('empty.title'), hint: t('empty.hint') }}
        renderItem={(notice) => (
          <NoticeCard notice={notice} now={now} onPress={() => open(notice)} />
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ action: { paddingRight: space.medium - space.tiny } });
