// What only those see who are signing in or joining.
import type { ReactElement } from 'react';

import { DeleteAccountRow } from '@/features/offboarding';
import { JoinScreen } from '@/features/organization/screens/JoinScreen';
import type { ScreenProps } from '@/navigation/routes';

export { SignInScreen } from '@/features/auth/screens';
export { InvitedElsewhere } from '@/features/offboarding';

export function NoOrganizationScreen({ route }: ScreenProps<'Join'>): ReactElement {
  return <JoinScreen route={route} footer={<DeleteAccountRow asLink />} />;
}
