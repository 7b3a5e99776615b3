import type { ReadPosts } from '@office/core/topics';

/** Keeps the readers of a busy topic from each making a request for every post. */
const REPORT_EVERY_MS = 10_000;

type Seen = Required<ReadPosts>;

interface ReadReporter {
  see(seen: Seen): void;
  /** Sends what is waiting, as when the reader leaves. */
  flush: () => void;
}

/** Reports the first posts that are seen at once, and gathers later ones into a report now and then. */
export function createReadReporter(send: (seen: Seen) => void): ReadReporter {
  let waiting: Seen | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendWaiting(): void {
    if (waiting) send(waiting);
    waiting = undefined;
  }

  function report(): void {
    timer = waiting && setTimeout(report, REPORT_EVERY_MS);
    sendWaiting();
  }

  return {
    see({ from, number, keepPlace }) {
      // A report covers an unbroken stretch, so the posts that a jump passes over are left out.
      if (
        waiting?.keepPlace !== keepPlace ||
        from > waiting.number + 1 ||
        number < waiting.from - 1
      ) {
        sendWaiting();
      }
      waiting = {
        from: Math.min(from, waiting?.from ?? from),
        number: Math.max(number, waiting?.number ?? number),
        keepPlace,
      };
      if (!timer) report();
    },
    flush() {
      clearTimeout(timer);
      timer = undefined;
      sendWaiting();
    },
  };
}
