import { Id, Instant, type Page } from '@office/core/common';
import type { FileQuery, StoredFile } from '@office/core/files';
import type { SubjectKind } from '@office/core/subjects';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import { preparedList, type Slots } from '../../db/prepared';
import { countOf, instantText, jsonRows, onlyRow } from '../../db/sql';
import type { Caller, MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { personOf } from '../organization';
import type { Subject } from '../subjects';
import { abilitiesOn, openHost, type Host } from './policy';
import { files } from './tables';

/** The entry number that stands for no comment or post, but for their subject. */
export const SUBJECT_ITSELF = 0;

type ListedFile = Omit<StoredFile, 'can'>;

interface AnyTarget {
  kind: SubjectKind | SQLWrapper;
  id: string | SQLWrapper;
  entryNumber?: number | SQLWrapper;
}

const listedFields = {
  id: files.id,
  name: files.name,
  size: files.size,
  mediaType: files.mediaType,
  hasThumbnail: sql<boolean>`${files.thumbnailId} is not null`,
  uploader: personOf(files.uploaderId),
  createdAt: instantText(files.createdAt),
};

const oldestFirst = keyset('asc', [files.createdAt, files.id], z.tuple([Instant, Id]));

/** The files of a thing, with those of its comments or posts. */
export function filesOf(kind: AnyTarget['kind'], id: AnyTarget['id']): SQL | undefined {
  return and(eq(files.subjectId, id), eq(files.subjectKind, kind));
}

export function fileCountOf(kind: SubjectKind, id: SQLWrapper): SQL<number> {
  return countOf(files, filesOf(kind, id));
}

export function hangsOn({ kind, id, entryNumber = SUBJECT_ITSELF }: AnyTarget): SQL | undefined {
  return and(filesOf(kind, id), eq(files.entryNumber, entryNumber));
}

export function filesOn(target: AnyTarget): SQL<ListedFile[]> {
  return jsonRows<ListedFile>(
    listedFields,
    sql`from ${files} where ${hangsOn(target)} order by ${sql.join(oldestFirst.order, sql`, `)}`,
  );
}

export function presentFile(file: ListedFile, caller: Caller, host?: Host): StoredFile {
  return { ...file, can: abilitiesOn(file.uploader.id, caller, host) };
}

export async function readFile(
  { db, caller }: MemberContext,
  id: string,
  host?: Host,
): Promise<StoredFile> {
  const file = await db.select(listedFields).from(files).where(eq(files.id, id)).then(onlyRow);
  return presentFile(file, caller, host);
}

const selectFiles = preparedList((db, { kind, id }: Slots<FileQuery>, narrowing) =>
  db
    .select(listedFields)
    .from(files)
    .where(and(hangsOn({ kind, id }), narrowing))
    .orderBy(...oldestFirst.order),
);

export async function listFiles(
  context: MemberContext,
  subjects: Subject[],
  query: FileQuery,
): Promise<Page<StoredFile>> {
  const { db, caller } = context;
  const host = await openHost(context, subjects, query);
  const rows = await selectFiles(db, query, query.limit + 1, oldestFirst.after(query.cursor));
  const listed = rows.map((file) => presentFile(file, caller, host));
  return toPage(listed, query.limit, ({ createdAt, id }) => [createdAt, id]);
}
