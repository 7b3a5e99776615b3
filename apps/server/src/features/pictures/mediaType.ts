import { PICTURE_PIXEL_LIMIT, PICTURE_SIDE_LIMIT } from '@office/core/pictures';
import { disableTypes, imageSize, types } from 'image-size';

import { invalid } from '../../http/refusal';

// No SVG: it can carry scripts.
const MEDIA_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
};
disableTypes(types.filter((type) => !(type in MEDIA_TYPES)));

function measure(content: Uint8Array): ReturnType<typeof imageSize> | undefined {
  try {
    return imageSize(content);
  } catch {
    return undefined;
  }
}

/** The type that a file's own bytes show. Refuses what is no picture, or too large to draw. */
export function checkedMediaType(content: Uint8Array): string {
  const { type = '', width = 0, height = 0 } = measure(content) ?? {};
  const mediaType = MEDIA_TYPES[type];
  if (!mediaType || !width || !height) throw invalid({ data: 'Use a JPEG, PNG or WebP picture.' });
  if (Math.max(width, height) > PICTURE_SIDE_LIMIT) {
    throw invalid({ data: `Use a picture of at most ${PICTURE_SIDE_LIMIT} pixels a side.` });
  }
  if (width * height > PICTURE_PIXEL_LIMIT) {
    throw invalid({ data: 'Use a picture of at most 16 megapixels.' });
  }
  return mediaType;
}
