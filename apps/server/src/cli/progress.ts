import type { Snapshot } from '../db/snapshot';

const REPORT_MS = 1000;

/** Passes a snapshot through, printing how far it has got each second, and its size at the end. */
export async function* withProgress(action: string, snapshot: Snapshot): Snapshot {
  let rows = 0;
  let files = 0;
  let reportedAt = Date.now();
  const report = (detail: string): void => {
    console.log(`${action}: ${rows.toLocaleString('en')} rows, ${detail}`);
    reportedAt = Date.now();
  };

  for await (const part of snapshot) {
    yield part;
    if ('rows' in part) rows += part.rows.length;
    if ('blob' in part) files += 1;
    if ('counts' in part || Date.now() - reportedAt >= REPORT_MS) {
      report('rows' in part ? `now ${part.table}` : `${files.toLocaleString('en')} files`);
    }
  }
}
