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

  for await (const entry of snapshot) {
    yield entry;
    if ('counts' in entry) report(`${Object.keys(entry.counts).length} tables`);
    if (!('rows' in entry)) continue;
    rows += entry.rows.length;
    if (Date.now() - reportedAt >= REPORT_MS) report(`now ${entry.table}`);
  }
}
