import type { Topic } from '@office/core/topics';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useInForeground, useOnline } from '@/api/connection';
import type { Stretch } from '@/features/threads';

import { createReadReporter } from '../readReporter';
import { useMarkRead } from './topics';

/**
 * Marks posts as read as their ends come into view, while somebody is looking at the screen.
 * A reader who came by a link to one post keeps their place until they scroll back to it.
 * Gives the function that sends what has not been reported yet.
 */
export function useReadMark(topic: Topic, inView: Stretch | undefined, link?: string): () => void {
  const { id, readNumber, firstUnreadNumber } = topic;
  const { first: from = Infinity, lastWhole: number = 0 } = inView ?? {};
  const { mutate: markRead } = useMarkRead(id);
  const [reporter] = useState(() => createReadReporter(markRead));
  const online = useOnline();
  const isFocused = useIsFocused();
  const isReading = useInForeground() && isFocused && online && inView !== undefined;

  const [spentLink, setSpentLink] = useState<string>();
  if (link !== spentLink && from <= (firstUnreadNumber ?? topic.lastNumber)) {
    setSpentLink(link);
  }
  const keepPlace = link !== spentLink;
  const isNew = number > readNumber && number >= from;

  useEffect(() => (isReading ? reporter.flush : undefined), [isReading, reporter]);
  useEffect(() => {
    if (isReading && isNew) reporter.see({ from, number, keepPlace });
  }, [isReading, isNew, reporter, from, number, keepPlace]);
  return reporter.flush;
}
