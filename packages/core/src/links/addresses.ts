import { Id } from '../common';
import { SubjectKind, subjectPath, type SubjectRef } from '../subjects';
import type { LinkTarget } from './contracts';

const FOLDER_AND_ID = /^(\/[a-z]+\/)([\da-f-]+)\/?(?:[?#]|$)/i;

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
