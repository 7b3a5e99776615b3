import { Id } from '../common';

const PICTURE_SCHEME = 'picture:';
const ADDRESSES = new RegExp(`${PICTURE_SCHEME}[\\da-fA-F-]{36}`, 'g');

/** How a text in Markdown names one of its own pictures. */
export function pictureAddress(id: string): string {
  return PICTURE_SCHEME + id;
}

export function pictureIdIn(address: string): string | undefined {
  if (!address.startsWith(PICTURE_SCHEME)) return undefined;
  return Id.safeParse(address.slice(PICTURE_SCHEME.length)).data;
}

/** The pictures that a text names, each once. */
export function pictureIdsIn(text: string): string[] {
  const addresses = text.match(ADDRESSES) ?? [];
  return [...new Set(addresses.flatMap((address) => pictureIdIn(address) ?? []))];
}
