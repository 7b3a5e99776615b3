import { Id } from '../common';
import { SubjectKind, subjectPath, type SubjectRef } from '../subjects';
import type { LinkTarget } from './contracts';

const FOLDER_AND_ID = /^(\/[a-z]+\/)([\da-f-]+)\/?(?:[?#]|$)/i;
const ADDRESS = /(https?:\/\/[^\s/]+\/[a-z]+)(?:\/[\w/-]*(?:[?#][\w=&%-]+)?)?/g;

export function linkPath({ entryNumber, ...subject }: LinkTarget): string {
  return subjectPath(subject) + (entryNumber ? `?entry=${entryNumber}` : '');
}

/** The subject that an address shows, if it is one of `server`'s. */
export function subjectAt(address: string, server: string): SubjectRef | undefined {
  if (!address.toLowerCase().startsWith(server.toLowerCase())) return undefined;
  const [, folder, given] = FOLDER_AND_ID.exec(address.slice(server.length)) ?? [];
  const id = Id.safeParse(given).data;
  if (!id) return undefined;
  const subjects = SubjectKind.options.map((kind) => ({ kind, id }));
  return subjects.find((subject) => subjectPath(subject) === folder + id);
}

/** Puts words in place of each of `server`'s addresses of a subject, also one that was cut short. */
export function replaceAddresses(
  text: string,
  server: string,
  wordsFor: (kind: SubjectKind) => string,
): string {
  return text.replace(ADDRESS, (address, start: string) => {
    const kind = SubjectKind.options.find(
      (each) => `${start}/` === server + subjectPath({ kind: each, id: '' }),
    );
    return kind ? wordsFor(kind) : address;
  });
}
