import { EVERYONE, withMembers, type Audience } from '@office/core/audiences';
import type { Topic, TopicEdit } from '@office/core/topics';
import { sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Caller, Viewer } from '../../http/context';
import { conflict, conflictAt, forbidden, type Refusal } from '../../http/refusal';
import { holds, inAudience, requirePermission } from '../organization';
import { topics } from './tables';

export function visibleTopic(viewer: Bound<Viewer>): SQL {
  return sql`(${topics.orgId} = ${viewer.orgId}
    and (${inAudience(topics.audience, viewer)} or ${topics.authorId} = ${viewer.memberId}))`;
}

export function audienceOf({ audience, authorId }: Topic): Audience {
  return withMembers(audience, [authorId]);
}

export function abilitiesOn(
  { authorId, locked, conversation }: Pick<Topic, 'authorId' | 'locked' | 'conversation'>,
  caller: Caller,
): Topic['can'] {
  const moderate = holds(caller, 'moderate');
  const isInCharge = authorId === caller.memberId && (moderate || !locked);
  return {
    moderate,
    rename: !conversation && (moderate || isInCharge),
    changeAudience: !conversation && isInCharge,
    changePoll: !conversation && isInCharge,
    markOutcome: !conversation && (moderate || isInCharge),
  };
}

export function lockRefusal({ locked }: Topic): Refusal | undefined {
  return locked
    ? conflict('locked', 'This topic is locked, and takes no new posts or edits.')
    : undefined;
}

export function assertMayEdit(topic: Topic, edit: TopicEdit, caller: Caller): void {
  const { title, audience, pinned, locked } = edit;
  if (topic.conversation && (title !== undefined || audience !== undefined)) {
    throw conflict('conversation', 'A conversation goes by its people, and stays between them.');
  }
  if (!topic.can.rename || pinned !== undefined || locked !== undefined) {
    requirePermission(caller, 'moderate');
  }
  if (audience !== undefined && !topic.can.changeAudience) {
    throw forbidden('Only its author can change who sees a topic.');
  }
  if (audience === EVERYONE && topic.audience) {
    throw conflictAt(
      'audience',
      'limited',
      'People wrote here for a limited audience, so it can’t be opened to everyone.',
    );
  }
}
