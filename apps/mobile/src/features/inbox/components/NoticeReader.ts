import type { Route } from '@react-navigation/native';

import { useReadOnOpening } from '../hooks/notices';

/** Draws nothing. It is a component so that the frame can leave it out until a member is signed in. */
export function NoticeReader({ route }: { route: Route<string> | undefined }): null {
  useReadOnOpening(route);
  return null;
}
