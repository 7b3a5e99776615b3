import { singleSpaced } from '../common';
import type { ScheduleItem } from './item';

// It ends before punctuation that belongs to the sentence around it.
const LINK = /https?:\/\/(?:[^\s/?#@]*@)?([^\s/?#]*[^\s/?#.,;)])(?:[!-~]*[^\s.,;)\u0080-\uffff])?/i;

/** A location's first web link with its host, and the words around it. */
export function splitLocation(location: string): { words: string; link?: string; host?: string } {
  const [link, host] = LINK.exec(location) ?? [];
  if (!link) return { words: location };
  const words = singleSpaced(location.replace(link, '').replace('()', ''));
  return { words: words.replace(/^[ :,;.]{1,3}|[ :,;.]{1,3}$/g, ''), link, host };
}

/** Where an item takes place, in few words: a link is named by its host. */
export function placeOf({
  roomName,
  location,
}: Pick<ScheduleItem, 'roomName' | 'location'>): string | null {
  const { words, host } = splitLocation(location ?? '');
  return [roomName, words, host].filter(Boolean).join(' · ') || null;
}
