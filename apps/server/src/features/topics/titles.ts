import type { Person } from '@office/core/organization';
import { sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Viewer } from '../../http/context';
import { activeColleague, idsIn, members, peopleOf, searchedNames } from '../organization';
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

/** The names by which a conversation is found. A former member's is not among them. */
export function searchedPartners(viewer: Bound<Viewer>): SQL {
  return sql`case when ${topics.conversation} then (
    select string_agg(${searchedNames}, ' ') from ${members}
    where ${members.id} = any(${otherIds(viewer)}) and ${activeColleague(viewer)}) end`;
}
