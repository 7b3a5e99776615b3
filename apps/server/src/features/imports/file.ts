import { isUtf8 } from 'node:buffer';

import { IMPORT_ROW_LIMIT } from '@office/core/imports';

import { invalid } from '../../http/refusal';

/** For a file of which nothing can be imported. The message names the cause and the cure. */
export function refuseFile(message: string): never {
  throw invalid({ file: message });
}

/** `things` is a plural, such as "rows". */
export function assertFewEnough(count: number, things: string): void {
  if (count <= IMPORT_ROW_LIMIT) return;
  const limit = IMPORT_ROW_LIMIT.toLocaleString('en');
  refuseFile(`A file may hold at most ${limit} ${things}. Split it into smaller ones.`);
}

/** Another encoding is refused, since a guess at it could garble every name. */
export function textOf(bytes: Uint8Array, cure = 'Save it as UTF-8, and choose it again.'): string {
  if (!isUtf8(bytes) || bytes.includes(0)) refuseFile(`This file is not UTF-8 text. ${cure}`);
  return new TextDecoder().decode(bytes);
}
