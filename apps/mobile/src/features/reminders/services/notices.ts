import type { Instant } from '@office/core/common';
import { NOTICE_HEADLINES, noticePath, noticeTitle } from '@office/core/inbox';

import { queryClient } from '@/api/queryClient';
import { nameOf } from '@/components';
import { say } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { storageArea } from '@/platform/storage';

import { notifier } from './notifier';
import { sources } from './sources';

const known = storageArea('notices');

export const forgetNotices = known.clear;

/** Notices that the bell has shown are not announced when the app goes out of sight. */
export async function markNoticesSeen(newestAt: Instant): Promise<void> {
  if (newestAt > ((await known.read('newest')) ?? '')) await known.write('newest', newestAt);
}

/** Raises a notification for each unread notice that is new to the device, unless the bell is seen. */
export async function announceNotices({ bellInSight }: { bellInSight: boolean }): Promise<void> {
  const [newest, access] = await Promise.all([known.read('newest'), notifier.access()]);
  const settings = queryClient.getQueryData(sources.settings.queryKey);
  const notices = queryClient.getQueryData(sources.notices.queryKey) ?? [];
  const fresh = notices.filter(({ createdAt }) => createdAt > (newest ?? ''));
  if (!settings || !fresh[0]) return;

  const announced = settings.pushOptIn && access === 'granted' && !bellInSight ? fresh : [];
  await Promise.all([
    known.write('newest', fresh[0].createdAt),
    ...announced.reverse().map((notice) =>
      notifier.show({
        key: `notice/${notice.id}`,
        title: say(NOTICE_HEADLINES[notice.kind], { actor: nameOf(notice.actor) }),
        body: noticeTitle(notice, formatDay, say),
        path: noticePath(notice),
      }),
    ),
  ]);
}
