import { once } from 'node:events';

import { READERS, type ReadReply, type ReadRequest } from './features/imports/readers';
import { Refusal } from './http/refusal';

// The program that reads one file for an import. `readUpload` starts it, and ends it.

async function read({ format, bytes, options }: ReadRequest): Promise<ReadReply> {
  const reader = await READERS[format]();
  try {
    return { content: await reader(bytes, options as never) };
  } catch (error) {
    const damaged = 'This file is damaged, or of another kind. Save or export it again.';
    return { refusal: error instanceof Refusal ? error.message : damaged };
  }
}

const [request] = (await once(process, 'message')) as [ReadRequest];
process.send?.(await read(request));
