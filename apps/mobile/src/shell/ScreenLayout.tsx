import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { OnScreen } from '@/api/OnScreen';

import { ScreenBoundary } from './ScreenBoundary';

/** Goes around every screen and every tab. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <OnScreen shown={useIsFocused()}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </OnScreen>
  );
}
