import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NothingHere } from '@/components';
import { StackScreen } from '@/components/screen';

import { useIsAdministrator } from './MembershipProvider';

interface AdministrationScreenProps {
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** Whoever follows a link here without being an administrator, or stops being one, is told so. */
export function AdministrationScreen({
  title,
  actions,
  children,
}: AdministrationScreenProps): ReactElement {
  const { t } = useTranslation('organization');
  const isAdministrator = useIsAdministrator();
  return (
    <StackScreen title={title} actions={isAdministrator && actions}>
      {isAdministrator ? (
        children
      ) : (
        <NothingHere
          icon="lock-closed-outline"
          title={t('administration.only')}
          hint={t('administration.onlyHint')}
        />
      )}
    </StackScreen>
  );
}
