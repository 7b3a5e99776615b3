import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { OnScreen } from '@/api/OnScreen';
import { useClock } from '@/i18n/clock';

import { ScreenBoundary } from './ScreenBoundary';

/** Goes around every screen and every tab. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  // Screens keep what they work out from the clock, so a new one starts them afresh. Not the tabs'
  // navigator, which would forget its tab.
  const clock = useClock(({ timeZone, hourCycle }) => `${timeZone} ${hourCycle}`);
  const key = useRoute().name === 'Tabs' ? undefined : clock;
  return (
    <OnScreen shown={useIsFocused()}>
      <ScreenBoundary key={key}>{children}</ScreenBoundary>
    </OnScreen>
  );
}
