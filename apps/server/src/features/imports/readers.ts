/**
 * Each turns a file's bytes into plain data, and may throw `refuseFile`. They run in a process of
 * their own, so they should import neither the database nor another feature.
 */
export const READERS = {
  board: async () => (await import('./board/read')).readBoard,
  calendar: async () => (await import('./calendar/read')).readCalendar,
  people: async () => (await import('./people/read')).readPeople,
} satisfies Record<string, () => Promise<(bytes: Uint8Array, options: never) => unknown>>;

export type Format = keyof typeof READERS;

type ReaderOf<Name extends Format> = Awaited<ReturnType<(typeof READERS)[Name]>>;
export type OptionsOf<Name extends Format> = Parameters<ReaderOf<Name>>[1];
export type ContentOf<Name extends Format> = Awaited<ReturnType<ReaderOf<Name>>>;

export interface ReadRequest {
  format: Format;
  bytes: Uint8Array;
  options: unknown;
}

export type ReadReply = { content: unknown } | { refusal: string };
