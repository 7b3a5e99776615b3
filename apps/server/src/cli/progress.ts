import type { Snapshot } from '../db/snapshot';

const REPORT_MS = 1000;

/** Passes a snapshot through, printing how far it has got each second, and its size at the end. */
export async function* withProgress(action: string, snapshot: Snapshot): Snapshot {
  let rows = 0;
  let reportedAt = Date.now();
  const report = (detail: string): void => {
    console.log(`${action}: ${rows.toLocaleString('en')} rows, ${detail}`);
    reportedAt = Date.now();
  };

  for await (const part of snapshot) {
    yield part;
    if ('counts' in part) report(`${Object.keys(part.counts).length} tables`);
    if (!('rows' in part)) continue;
    rows += part.rows.length;
    if (Date.now() - reportedAt >= REPORT_MS) report(`now ${part.table}`);
  }
}
