import type { LinkTarget } from '@office/core/links';
import type { SubjectRef } from '@office/core/subjects';

import type { MenuAction } from '@/components';
import { copy } from '@/features/organization';
import { i18n } from '@/i18n';
import { addressOf } from '@/navigation/subjects';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function copyLinkAction(target: LinkTarget): MenuAction {
  return {
    icon: 'link-outline',
    label: i18n.t('copyLink'),
    onPress: () => copy(addressOf(target)),
  };
}

export function useMeetingAction({ kind, id }: SubjectRef): MenuAction {
  const navigation = useAppNavigation();
  return {
    icon: 'calendar-outline',
    label: i18n.t('links:meet'),
    writes: true,
    onPress: () => navigation.navigate('NewScheduleItem', { aboutKind: kind, aboutId: id }),
  };
}
