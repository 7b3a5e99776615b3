import type { Entry } from '@office/core/threads';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import type { Jump, Place } from './place';

interface Scrolling {
  initialScrollIndex: number | undefined;
  /** For the list: they notice when the reader takes over. */
  inputHandlers: object;
  /** For the view that holds the header. */
  headerRef: RefObject<View | null>;
  /** Scrolls to a part of the header, such as a heading, and holds it as it does an entry. */
  scrollToPart: (part: View) => void;
}

/** Nothing for the thread's start, which is its header and not its first entry. */
function indexFor(jump: Jump | undefined, entries: Entry[] = []): number | undefined {
  const [first] = entries;
  if (!jump || !first || jump.toStart) return undefined;
  return Math.min(Math.max(jump.number - first.number, 0), entries.length - 1);
}

/**
 * Opens a list at the place's jump, and scrolls to each later one. Until the reader takes over, the
 * entry also stays in view while the header grows, as an article's does with its pictures.
 */
export function useScrolling(
  list: RefObject<FlashListRef<Entry> | null>,
  { jump, entries }: Place,
  headerHeight: number,
): Scrolling {
  const [opening] = useState({ jump, index: indexFor(jump, entries) });
  const isHeld = useRef(opening.index !== undefined);
  const headerRef = useRef<View>(null);
  const heldPart = useRef<View>(undefined);

  function scrollToPart(part: View): void {
    heldPart.current = part;
    if (!headerRef.current) return;
    part.measureLayout(headerRef.current, (_left, offset) =>
      list.current?.scrollToOffset({ offset, animated: false }),
    );
  }

  const scrollToJump = useEffectEvent(() => {
    const index = indexFor(jump, entries);
    if (index === undefined) list.current?.scrollToTop();
    else void list.current?.scrollToIndex({ index });
  });
  useEffect(() => {
    if (jump === opening.jump) return;
    heldPart.current = undefined;
    scrollToJump();
  }, [jump, opening]);
  const holdInView = useEffectEvent(() => {
    if (heldPart.current) scrollToPart(heldPart.current);
    else if (isHeld.current && headerHeight > 0) scrollToJump();
  });
  useEffect(() => holdInView(), [headerHeight]);

  function release(): void {
    isHeld.current = false;
    heldPart.current = undefined;
  }

  return {
    headerRef,
    scrollToPart,
    initialScrollIndex: opening.index,
    inputHandlers: {
      onTouchStart: release,
      onPointerDown: release,
      onWheel: release,
      onFocus: release,
    },
  };
}
