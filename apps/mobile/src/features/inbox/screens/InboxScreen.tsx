import { noticePath, type NoticeGroup } from '@office/core/inbox';
import { useLinkTo } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '@/api/connection';
import { Button, PagedList, Segments } from '@/components';
import { StackScreen } from '@/components/screen';
import { useNow } from '@/hooks/useNow';
import { space } from '@/theme';

import { NeedsSection } from '../components/NeedsSection';
import { NoticeCard } from '../components/NoticeCard';
import {
  useMarkAllRead,
  useMarkSubjectRead,
  useNoticeGroups,
  useUnreadCount,
} from '../hooks/notices';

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
  const [mentions, setMentions] = useState(false);
  const notices = useNoticeGroups(mentions);
  const empty = mentions ? 'noMentions' : 'empty';
  const unreadCount = useUnreadCount();
  const { mutate: markRead } = useMarkSubjectRead();

  const open = useCallback(
    (notice: NoticeGroup) => {
      if (online && notice.unreadCount > 0) markRead({ id: notice.subjectId });
      linkTo(noticePath({ ...notice, entryNumber: notice.firstEntryNumber }));
    },
    [online, markRead, linkTo],
  );

  return (
    <StackScreen title={t('title')} actions={unreadCount > 0 && <MarkAllRead />}>
      <PagedList
        query={notices}
        gap="small"
        header={
          <>
            <NeedsSection />
            <Segments
              options={[
                { value: false, label: t('views.all') },
                { value: true, label: t('views.mentions') },
              ]}
              value={mentions}
              onChange={setMentions}
            />
          </>
        }
        empty={{
          icon: 'notifications-outline',
          title: t(`${empty}.title`),
          hint: t(`${empty}.hint`),
        }}
        renderItem={(notice) => <NoticeCard notice={notice} now={now} onOpen={open} />}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ action: { paddingRight: space.medium - space.tiny } });
