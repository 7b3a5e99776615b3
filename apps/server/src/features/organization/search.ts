import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { titleLine } from '../../db/searchIndex';
import { matching, titlesOf } from '../matching';
import type { Search } from '../subjects';
import { activeColleague } from './policy';
import { departments, members } from './tables';

/** Every spelling of a member's names, for `like`. */
export const searchedNames = titleLine(members.searchText);

function departmentName(id: SQLWrapper): SQL {
  const named = alias(departments, 'named_department');
  return sql`(select ${named.name} from ${departments} as ${named} where ${named.id} = ${id})`;
}

export const memberSearch: Search = (searcher) => ({
  table: members,
  visible: activeColleague(searcher),
  titles: [{ subjectId: members.id, folded: searchedNames }],
  texts: [{ subjectId: members.id, folded: members.searchText }],
  body: members.title,
  place: departmentName(members.departmentId),
});

export const matchingNames = matching(titlesOf(memberSearch));

export const departmentSearch: Search = ({ orgId }) => {
  const visible = eq(departments.orgId, orgId);
  const names = [{ subjectId: departments.id, folded: departments.searchText, among: visible }];
  return {
    table: departments,
    visible,
    titles: names,
    texts: names,
    place: departmentName(departments.parentId),
  };
};
