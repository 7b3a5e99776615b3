import type { Topic } from '@office/core/topics';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useInForeground, useOnline } from '@/api/connection';

import { useMarkRead } from './topics';

/** Marks posts as read as they come into view, while somebody is looking at the screen. */
export function useReadMark({ id, readNumber }: Topic, lastInView = 0): void {
  const { mutate: markRead, isPending } = useMarkRead(id);
  const online = useOnline();
  const isFocused = useIsFocused();
  const isLooking = useInForeground() && isFocused;
  const sent = useRef(0);

  useEffect(() => {
    // A mark that went missing with the connection is sent again.
    if (!online) sent.current = 0;
    if (!online || !isLooking || isPending || lastInView <= Math.max(readNumber, sent.current)) {
      return;
    }
    sent.current = lastInView;
    markRead(lastInView);
  }, [online, isLooking, isPending, lastInView, readNumber, markRead]);
}
