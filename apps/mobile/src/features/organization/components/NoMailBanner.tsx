import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/api/session';
import { Banner } from '@/components';

/** For whoever invites people on a server without SMTP. */
export function NoMailBanner(): ReactElement {
  const { t } = useTranslation('organization');
  const server = useSession((session) => session.server ?? '');
  return <Banner icon="mail-unread-outline" message={t('invitations.noMail', { server })} />;
}
