import type { Person } from '@office/core/organization';
import type { SearchKind, SearchResult } from '@office/core/search';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { jsonObject } from '../../db/sql';
import { files } from '../files';
import { departments, departmentSearch, peopleOf } from '../organization';
import type { SearchedText, Subject } from '../subjects';
import { hasThread, searchedEntries, type ThreadedSubject } from '../threads';

export interface FoundPart extends Pick<SearchResult, 'part' | 'entryNumber'> {
  text: string;
  mentions: Person[];
}

/** The texts that hang on a thing, such as its comments. A match in one gives the thing. */
interface Part extends SearchedText {
  order: SQLWrapper;
  value: SQL<FoundPart>;
}

export interface Searchable extends Pick<Subject, 'title' | 'status' | 'search'> {
  kind: SearchKind;
  parts: Part[];
}

function entriesOf({ thread: { kind, entries } }: ThreadedSubject): Part {
  return {
    ...searchedEntries(entries),
    value: jsonObject<FoundPart>({
      part: sql`${kind.entryKind}::text`,
      entryNumber: entries.number,
      text: entries.text,
      mentions: peopleOf(entries.mentionIds),
    }),
  };
}

function filesOf({ kind }: Subject): Part {
  return {
    subjectId: files.subjectId,
    folded: files.searchText,
    only: eq(files.subjectKind, kind),
    order: files.createdAt,
    value: jsonObject<FoundPart>({
      part: sql`'file'`,
      entryNumber: sql`nullif(${files.entryNumber}, 0)`,
      text: files.name,
      mentions: sql`'[]'::json`,
    }),
  };
}

export function searchablesOf(subjects: Subject[]): Searchable[] {
  return [
    ...subjects.map((subject) => ({
      ...subject,
      parts: [
        ...(hasThread(subject) ? [entriesOf(subject)] : []),
        ...(subject.files ? [filesOf(subject)] : []),
      ],
    })),
    { kind: 'department', title: () => departments.name, search: departmentSearch, parts: [] },
  ];
}
