import { and, eq, sql, type SQL } from 'drizzle-orm';

import { titleLine } from '../../db/searchIndex';
import { isAnyOf, onlyRow, patternOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { candidateFinder, type Candidates } from '../matching';
import type { Search } from '../subjects';
import { departmentNameOf } from './getDepartments';
import { activeColleague } from './policy';
import { departments, members } from './tables';

/** Every spelling of a member's names, for `like`. */
export const searchedNames = titleLine(members.searchText);

export const memberSearch: Search = (searcher) => ({
  table: members,
  visible: activeColleague(searcher),
  titles: [{ subjectId: members.id, folded: searchedNames }],
  texts: [{ subjectId: members.id, folded: members.searchText }],
  body: members.title,
  place: departmentNameOf(members.departmentId),
});

const findByName = candidateFinder((searcher) => [memberSearch(searcher).titles]);

interface NameMatches {
  /** Those of the words that may be in some colleague's names. */
  words: string[];
  /** Selects each such colleague's id, with the pattern of each word that their names hold. */
  pairs: SQL;
}

export async function matchingNames(
  { db, now, caller }: MemberContext,
  searched: string[],
): Promise<NameMatches> {
  const lookUp = (word: string): Promise<Candidates> =>
    findByName(db, { ...caller, now }, [word]).then(onlyRow);
  const ofEachWord = await Promise.all(searched.map(lookUp));
  const words = searched.filter((_word, index) => ofEachWord[index]?.length !== 0);
  const areListed = ofEachWord.every((ids) => ids !== null);
  const mayMatch = areListed ? isAnyOf(members.id, [...new Set(ofEachWord.flat())]) : undefined;
  const pairs = sql`select ${members.id}, part
    from ${members}, unnest(${sql.param(words.map(patternOf))}::text[]) as part
    where ${and(activeColleague(caller), mayMatch)} and ${searchedNames} like part`;
  return { words, pairs };
}

export const departmentSearch: Search = ({ orgId }) => {
  const visible = eq(departments.orgId, orgId);
  const names = [{ subjectId: departments.id, folded: departments.searchText, among: visible }];
  return {
    table: departments,
    visible,
    titles: names,
    texts: names,
    place: departmentNameOf(departments.parentId),
  };
};
