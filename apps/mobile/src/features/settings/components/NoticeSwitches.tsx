import { NoticeKind } from '@office/core/notices';
import type { Settings } from '@office/core/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '@/components';
import { useIsAdministrator } from '@/features/organization';

import type { strings } from '../strings';
import { SettingSwitch } from './SettingSwitch';

const GROUP_OF: Record<NoticeKind, keyof typeof strings.groups> = {
  meeting_added: 'schedule',
  meeting_moved: 'schedule',
  meeting_changed: 'schedule',
  meeting_cancelled: 'schedule',
  meeting_removed: 'schedule',
  meeting_declined: 'schedule',
  meeting_handed_over: 'schedule',
  room_released: 'schedule',
  task_assigned: 'boards',
  tasks_assigned: 'boards',
  task_done: 'boards',
  task_reopened: 'boards',
  task_reassigned: 'boards',
  task_rescheduled: 'boards',
  tasks_changed: 'boards',
  board_handed_over: 'boards',
  activity_created: 'activities',
  activity_changed: 'activities',
  activity_cancelled: 'activities',
  activity_handed_over: 'activities',
  activity_update: 'activities',
  enrolled: 'activities',
  seat_given: 'activities',
  seat_taken_away: 'activities',
  announcement: 'articles',
  confirmation_reminder: 'articles',
  announcement_revised: 'articles',
  article_handed_over: 'articles',
  comment: 'threads',
  topic_post: 'threads',
  message: 'threads',
  reply: 'threads',
  mention: 'threads',
  audience_widened: 'threads',
  member_joined: 'organization',
  member_left: 'organization',
  account_deleted: 'organization',
};
const GROUPS = [...new Set(Object.values(GROUP_OF))];

export function NoticeSwitches({ notices }: Pick<Settings, 'notices'>): ReactElement[] {
  const { t } = useTranslation('settings');
  const isAdministrator = useIsAdministrator();

  return GROUPS.filter((group) => group !== 'organization' || isAdministrator).map((group) => (
    <Section key={group} title={t(`groups.${group}`)}>
      <Card>
        {NoticeKind.options
          .filter((kind) => GROUP_OF[kind] === group)
          .map((kind) => (
            <SettingSwitch
              key={kind}
              label={t(`kinds.${kind}`)}
              stored={notices[kind]}
              editFor={(isOn) => ({ notices: { [kind]: isOn } })}
            />
          ))}
      </Card>
    </Section>
  ));
}
