import { z } from 'zod';

import { Id } from '../common';

const PICTURE_LIMIT_KB = 750;
/** The length of the largest picture in base64, which fits in a request body. */
export const PICTURE_DATA_LIMIT = (PICTURE_LIMIT_KB * 1024 * 4) / 3;
/** A long screenshot fits, and no picture takes a reader's device more than 64 MB to draw. */
export const PICTURE_SIDE_LIMIT = 16_000;
export const PICTURE_PIXEL_LIMIT = 4096 * 4096;

export const PictureUpload = z.object({
  id: Id.optional(),
  /** A JPEG, PNG or WebP file. */
  data: z
    .base64('Send the picture in base64.')
    .max(PICTURE_DATA_LIMIT, `Use a picture of at most ${PICTURE_LIMIT_KB} KB.`),
});
export type PictureUpload = z.infer<typeof PictureUpload>;

export const StoredPicture = z.object({ id: Id });
export type StoredPicture = z.infer<typeof StoredPicture>;

/** Spread into an endpoint that serves a picture. */
export const pictureReply = {
  reply: z.string().meta({ format: 'binary' }),
  replyType: 'image/*',
} as const;
