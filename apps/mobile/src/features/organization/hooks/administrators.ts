import type { Member, Role } from '@office/core/organization';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { everyItem } from '@/api/paging';
import { confirmed, showFailure } from '@/components';
import { i18n } from '@/i18n';
import { inAList } from '@/i18n/lines';

import { useMembership } from '../components/MembershipProvider';
import { membersService, rolesService } from '../services/organization';
import { membersWith } from './members';

const MOST_NAMED = 10;

/** Those whose permissions are about to change: some members, or all who have a role. */
type Affected = { memberIds: string[] } | { roleId: string };

interface Shift {
  affected: Affected;
  /** What their role allows afterwards. */
  after: Pick<Role, 'permissions'>;
}

export const administers = ({ permissions }: Shift['after']): boolean =>
  permissions.includes('manage_org');

/** Asks the server, since a colleague may just have changed a role. */
async function lookUp({ affected, after }: Shift): Promise<{ changing: Member[]; total: number }> {
  const roles = (await rolesService.list()).items.filter(administers);
  const total = roles.reduce((sum, { memberCount }) => sum + memberCount, 0);
  const changes = ({ roleId }: { roleId: string }): boolean =>
    roles.some(({ id }) => id === roleId) !== administers(after);

  if ('memberIds' in affected) {
    return { total, changing: (await membersWith(affected.memberIds)).filter(changes) };
  }
  const changing = changes(affected)
    ? await everyItem((page) => membersService.list({ query: { ...affected, ...page } }))
    : [];
  return { total, changing };
}

function confirmedShift(
  how: 'gaining' | 'losing' | 'steppingDown',
  names: string,
  count: number,
): Promise<boolean> {
  return confirmed({
    title: i18n.t(`organization:administrators.${how}.title`, { count, names }),
    message: i18n.t(`organization:administrators.${how}.message`, { count, names }),
    action: i18n.t(`organization:administrators.${how}.action`),
    destructive: how !== 'gaining',
  });
}

/** Asks only if the invitation would make an administrator. */
export async function confirmedInvitation(email: string, role: Role | undefined): Promise<boolean> {
  return !role || !administers(role) || confirmedShift('gaining', email, 1);
}

/**
 * Gives a function that asks before anyone gains or loses administration, and says whether to go
 * on. What would leave no administrator is refused without a question.
 */
export function useAdministrationCheck(): (shift: Shift) => Promise<boolean> {
  const { t } = useTranslation('organization', { keyPrefix: 'administrators' });
  const { member: me } = useMembership();
  const { mutateAsync: find } = useMutation({ mutationFn: lookUp });

  return async (shift) => {
    const { changing, total } = (await find(shift).catch(() => undefined)) ?? {};
    if (!changing) return false;
    const count = changing.length;
    if (count === 0) return true;

    const named = inAList(changing.slice(0, MOST_NAMED).map(({ displayName }) => displayName));
    const names = count > MOST_NAMED ? t('andMore', { named, count: count - MOST_NAMED }) : named;
    const isMine = changing.some(({ id }) => id === me.id);
    const how = administers(shift.after) ? 'gaining' : isMine ? 'steppingDown' : 'losing';
    if (how !== 'gaining' && count === total) {
      showFailure(t('last'));
      return false;
    }
    return confirmedShift(how, names, count);
  };
}
