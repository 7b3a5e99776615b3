import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';

import { useIsAdministrator, useMembership } from './MembershipProvider';

/** Tells someone with no department why they see no department's boards. */
export function UnplacedBanner(): ReactElement | null {
  const { t } = useTranslation('organization');
  const isAdministrator = useIsAdministrator();
  if (useMembership().member.departmentId) return null;
  return (
    <Banner
      tone="info"
      message={t(isAdministrator ? 'unplaced.administrator' : 'unplaced.member')}
    />
  );
}
