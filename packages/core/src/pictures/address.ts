import { Id } from '../common';

const PICTURE_SCHEME = 'picture:';

/** How a text in Markdown names one of its own pictures. */
export function pictureAddress(id: string): string {
  return PICTURE_SCHEME + id;
}

export function pictureIdIn(address: string): string | undefined {
  if (!address.startsWith(PICTURE_SCHEME)) return undefined;
  return Id.safeParse(address.slice(PICTURE_SCHEME.length)).data;
}
