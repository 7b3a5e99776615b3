import { tidy } from '@office/core/common';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { useOnline } from '@/api/connection';
import { RequestFailure } from '@/api/failure';
import { useUnsent } from '@/api/unsent';
import { useUnsentSlot, useUnsentText } from '@/hooks/useUnsentText';

/** Every try at adding it uses the same id, so it is stored once. */
export interface Line {
  id: string;
  text: string;
}

interface LineQueue {
  /** Entered, and not yet known to be stored. The device keeps them. */
  lines: Line[];
  isSending: boolean;
  push: (text: string) => void;
  remove: (id: string) => void;
  retry: () => Promise<void>;
}

/** The places whose lines are on their way. Sending goes on when the box or its screen closes. */
const useSending = create<Partial<Record<string, boolean>>>(() => ({}));

const linesIn = (kept: string): Line[] => (kept ? (JSON.parse(kept) as Line[]) : []);

export function typedLines(typed: string): string[] {
  return typed.split(/[\n\r\u2028\u2029]/).flatMap((line) => tidy(line) || []);
}

/** Sends lines one at a time, in the order of their entry. One that fails holds up the rest. */
export function useLineQueue(placeId: string, add: (line: Line) => Promise<unknown>): LineQueue {
  const slot = useUnsentSlot(`lines:${placeId}`);
  const online = useOnline();
  const read = (): Line[] => linesIn(slot.read());
  const write = (lines: Line[]): void => slot.write(lines.length > 0 ? JSON.stringify(lines) : '');
  const remove = (id: string): void => write(read().filter((line) => line.id !== id));

  async function sendAll(): Promise<void> {
    if (useSending.getState()[placeId] || read().length === 0) return;
    useSending.setState({ [placeId]: true });
    try {
      for (let [line] = read(); line; [line] = read()) {
        await add(line);
        remove(line.id);
      }
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error;
    } finally {
      useSending.setState({ [placeId]: false });
    }
  }

  const resume = useEffectEvent(sendAll);
  useEffect(() => {
    if (online) void resume();
  }, [online, placeId]);

  return {
    lines: linesIn(useUnsent(slot.read)),
    isSending: useSending((places) => places[placeId] ?? false),
    push(text) {
      write([...read(), { id: randomUUID(), text }]);
      void sendAll();
    },
    remove,
    retry: sendAll,
  };
}

/** All that was entered or typed for a place and is not added, for when that place is gone. */
export function useUnsentLines(placeId: string): { texts: string[]; forget: () => void } {
  const [entered, setEntered] = useUnsentText(`lines:${placeId}`);
  const [box, setBox] = useUnsentText(`form:line:${placeId}`);
  const typed = box && (JSON.parse(box) as { values: { line: string } }).values.line;
  return {
    texts: [...linesIn(entered).map(({ text }) => text), ...typedLines(typed)],
    forget: () => [setEntered, setBox].forEach((set) => set('')),
  };
}
