import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';

import { BesidePanel } from './panes';

/**
 * For what follows a reply, such as going back. If the person has moved on meanwhile, it waits
 * until they return to this screen. Once the caller is gone it is dropped, and this gives false.
 */
export function useWhenInView(): (action: () => void) => boolean {
  const navigation = use(NavigationContext);
  const waiting = useRef<(() => void)[] | null>([]);

  const isBesidePanel = use(BesidePanel);
  const staysInView = useRef(false);

  useEffect(() => void (staysInView.current = isBesidePanel), [isBesidePanel]);
  useEffect(() => {
    waiting.current = [];
    const stop = navigation?.addListener('focus', () => {
      for (const action of waiting.current?.splice(0) ?? []) action();
    });
    return () => {
      waiting.current = null;
      stop?.();
    };
  }, [navigation]);

  return (action) => {
    if (!waiting.current) return false;
    if (navigation?.isFocused() === false && !staysInView.current) waiting.current.push(action);
    else action();
    return true;
  };
}
