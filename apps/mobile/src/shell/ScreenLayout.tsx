import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { OnScreen } from '@/api/OnScreen';
import { useClock } from '@/i18n/clock';
import { useLanguage } from '@/i18n/language';
import { BesidePanel, InView } from '@/navigation/panes';

import { ScreenBoundary } from './ScreenBoundary';

/** Not `useDeferredValue`, which waits for as long as more urgent drawing goes on. */
function useAMomentLate(value: boolean): boolean {
  const [late, setLate] = useState(value);
  useEffect(() => {
    const timer = value === late ? undefined : setTimeout(() => setLate(value));
    return () => clearTimeout(timer);
  }, [value, late]);
  return late;
}

/** Goes around every screen and every tab. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  // Screens keep what they work out from the clock and the language, so a change starts them afresh.
  // Not the tabs' navigator, which would forget its tab.
  const clock = useClock(({ timeZone, hourCycle }) => `${timeZone} ${hourCycle}`);
  const { language, locale } = useLanguage();
  const route = useRoute();
  const isLeftTab = useNavigationState(
    ({ type, routes, index }) => type === 'tab' && routes[index]?.key !== route.key,
  );
  const isBesidePanel = use(BesidePanel) && !isLeftTab;
  const inView = useIsFocused() || isBesidePanel;
  // Whatever has a query is drawn again when this changes, which can wait until after the paint.
  const fetches = useAMomentLate(inView);
  const [isUnvisited, setIsUnvisited] = useState(isLeftTab);
  if (isUnvisited && fetches) setIsUnvisited(false);
  return (
    <OnScreen shown={fetches} ahead={isUnvisited}>
      <InView value={inView}>
        <BesidePanel value={isBesidePanel}>
          <ScreenBoundary
            key={route.name === 'Tabs' ? undefined : `${clock} ${language} ${locale}`}
          >
            {children}
          </ScreenBoundary>
        </BesidePanel>
      </InView>
    </OnScreen>
  );
}
