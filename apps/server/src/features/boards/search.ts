import type { Task } from '@office/core/boards';
import { titledSearchForm } from '@office/core/common';
import { plainTextOf } from '@office/core/markdown';
import { eq, sql } from 'drizzle-orm';

import { titleLine } from '../../db/searchIndex';
import type { Search } from '../subjects';
import { visibleBoard } from './policy';
import { boards, tasks } from './tables';

type Wording = Pick<Task, 'title'> & Partial<Pick<Task, 'description' | 'descriptionFormat'>>;

export function taskSearchText({ title, description, descriptionFormat }: Wording): string {
  const isMarkdown = description && descriptionFormat !== 'plain';
  return titledSearchForm(title, isMarkdown ? plainTextOf(description) : description);
}

// A member sees few boards, and cards are moved and copied by the thousand, so neither has an index.

export const boardSearch: Search = (searcher) => {
  const visible = visibleBoard(searcher);
  const names = [{ subjectId: boards.id, folded: boards.sortName, among: visible }];
  return { table: boards, visible, titles: names, texts: names, recency: boards.createdAt };
};

export const taskSearch: Search = (searcher) => {
  const visible = sql`${tasks.boardId} = any(array(
    select ${boards.id} from ${boards} where ${visibleBoard(searcher)}))`;
  return {
    table: tasks,
    visible,
    titles: [{ subjectId: tasks.id, folded: titleLine(tasks.searchText), among: visible }],
    texts: [{ subjectId: tasks.id, folded: tasks.searchText, among: visible }],
    recency: tasks.updatedAt,
    body: tasks.description,
    isMarkdown: eq(tasks.descriptionFormat, 'markdown'),
    place: sql`(select ${boards.name} from ${boards} where ${boards.id} = ${tasks.boardId})`,
  };
};
