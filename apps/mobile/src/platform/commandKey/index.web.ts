import { useEffect, useEffectEvent } from 'react';

import { shortcutOf } from '../textEditing';
import type { UseCommandKey } from './types';

export const useCommandKey: UseCommandKey = (letter, action) => {
  const onKeyDown = useEffectEvent((nativeEvent: Event) => {
    if (!action || nativeEvent.defaultPrevented || shortcutOf({ nativeEvent }) !== letter) return;
    if (document.querySelector('[aria-modal=true]')) return;
    nativeEvent.preventDefault();
    action();
  });

  useEffect(() => {
    const listening = new AbortController();
    // A text box stops its keys at the app's root, and with nothing focused they never pass it.
    for (const target of [document.getElementById('root'), window]) {
      target?.addEventListener('keydown', (event) => onKeyDown(event), {
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  }, []);
};
