import type { Person } from '@office/core/organization';

import { useAppNavigation } from './useAppNavigation';

/** Gives what a tap on a person does. A former member has no profile, and so gets nothing. */
export function useProfileOpener(): (person: Person) => (() => void) | undefined {
  const navigation = useAppNavigation();
  return ({ id, status }) =>
    status === 'active' ? () => navigation.navigate('Member', { id }) : undefined;
}
