import type { Person } from '@office/core/organization';
import { and, sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { holdsEveryWord } from '../../db/sql';
import type { Viewer } from '../../http/context';
import { activeColleague, idsIn, members, peopleOf } from '../organization';
import { topics } from './tables';

function otherIds({ memberId }: Bound<Viewer>): SQL {
  return sql`array_remove(${idsIn(topics.audience, 'memberIds')}, ${memberId}::uuid)`;
}

/** The viewer's partners in a conversation. Any other topic has none. */
export function otherPeople(viewer: Bound<Viewer>): SQL<Person[]> {
  return sql`case when ${topics.conversation} then ${peopleOf(otherIds(viewer))} else '[]' end`;
}

/** A conversation goes by its other people's present names, so no name is ever copied into it. */
export function shownTitle(viewer: Bound<Viewer>): SQL<string> {
  return sql`case when ${topics.conversation} then (
    select string_agg(person ->> 'displayName', ', ' order by person ->> 'displayName')
    from json_array_elements(${peopleOf(otherIds(viewer))}) as person) else ${topics.title} end`;
}

export function shownTitleHolds(viewer: Viewer, word: string): SQL {
  const isNamed = and(activeColleague(viewer), holdsEveryWord(members.sortName, word));
  return sql`case when ${topics.conversation}
    then exists (select from ${members} where ${members.id} = any(${otherIds(viewer)}) and ${isNamed})
    else ${holdsEveryWord(topics.searchText, word)} end`;
}
