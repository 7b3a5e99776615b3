import { buffer } from 'node:stream/consumers';

import { DOWNLOAD_TYPE, MEGABYTE } from '@office/core/files';
import { Mutex } from 'async-mutex';

import type { BlobStore } from '../../db/blobs';
import type { StoredBlob } from '../storage';

export const PDF_TYPE = 'application/pdf';
export const THUMBNAIL_TYPE = 'image/webp';
// No SVG: it can carry scripts.
const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp', 'image/gif'];

const TELLING_BYTES = 4100;
const THUMBNAIL_SIDE = 400;
/** A larger picture takes too much memory to draw, and is shown as any other file. */
const LARGEST_PICTURE = { bytes: 32 * MEGABYTE, pixels: 8192 * 8192 };

const oneAtATime = new Mutex();

/** The type that a file is served as. Neither its name nor its sender has a say. */
export async function mediaTypeOf(store: BlobStore, { id, size }: StoredBlob): Promise<string> {
  const { fileTypeFromBuffer } = await import('file-type');
  const start = await buffer(store.read(id, { start: 0, end: Math.min(size, TELLING_BYTES) }));
  const type = await fileTypeFromBuffer(start).catch(() => undefined);
  return [PDF_TYPE, ...PICTURE_TYPES].find((shown) => shown === type?.mime) ?? DOWNLOAD_TYPE;
}

/** An upright square, without the picture's metadata. Nothing for what can't be drawn. */
export async function thumbnailOf(
  store: BlobStore,
  { id, size }: StoredBlob,
  mediaType: string,
): Promise<Buffer | undefined> {
  if (!PICTURE_TYPES.includes(mediaType) || size > LARGEST_PICTURE.bytes) return undefined;
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return oneAtATime.runExclusive(async () => {
    const picture = await buffer(store.read(id, { start: 0, end: size }));
    return sharp(picture, { failOn: 'error', limitInputPixels: LARGEST_PICTURE.pixels })
      .autoOrient()
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { withoutEnlargement: true })
      .webp()
      .toBuffer()
      .catch(() => undefined);
  });
}
