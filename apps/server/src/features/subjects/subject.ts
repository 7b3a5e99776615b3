import type { Audience } from '@office/core/audiences';
import type { SubjectKind, SubjectStatus } from '@office/core/subjects';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { KeyedTable } from '../../db/columns';
import type { Db } from '../../db/database';
import type { Bound } from '../../db/prepared';
import type { Caller, MemberContext, Viewer } from '../../http/context';
import { found, type Refusal } from '../../http/refusal';
import type { NeedRows, ViewerToday } from './needs';
import type { Search } from './search';

export interface Identified {
  id: string;
}

/** What a subject that takes files says of them. */
interface FileRules<Thing> {
  /** Who may remove anybody's file. */
  ownersOf(thing: Thing): (string | null)[];
  /** Why the caller may not attach to the thing itself. A comment's files follow the comment. */
  refusalToAttach(
    thing: Thing,
    context: MemberContext,
  ): Refusal | undefined | Promise<Refusal | undefined>;
  /** The most that it holds, where that is not the usual number. */
  limitOf?(thing: Thing): number | undefined;
  /** Takes the lock that its writers hold before that of its row. */
  lockParent?(context: MemberContext, id: string): Promise<unknown>;
  /** Runs once its count has changed. `ownNames` leaves out the files of comments. */
  onChange?(
    context: MemberContext,
    thing: Thing,
    change: { by: number; ownNames: string[] },
  ): Promise<void>;
}

/** One kind of thing, as its feature describes it to those that work on any kind. */
export interface Subject<Thing extends Identified = Identified> {
  kind: SubjectKind;
  table: KeyedTable;
  title(viewer: Bound<Viewer>): SQLWrapper;
  /** How far along a row of `table` is, for a kind that gets done. */
  status?: SQL<SubjectStatus>;
  /** A condition on `table`. `id` names the one row that is asked about, to spare reading others. */
  visibleTo(viewer: Bound<Viewer>, id: SQLWrapper): SQL;
  /** Who may still read its title in a notice, where that outlasts the thing itself. */
  knownTo?(viewer: Bound<Viewer>, id: SQLWrapper): SQL;
  search: Search;
  /** Throws 404 unless the caller sees it. */
  get(context: MemberContext, id: string): Promise<Thing>;
  /** Those for whom `visibleTo` holds. They get its live events, and only they can be mentioned. */
  audienceOf(thing: Thing): Audience;
  /** Its own people, who are proposed for a meeting about it. */
  peopleOf?(thing: Thing): string[];
  /** The columns that hold its audiences, which a deleted department or role leaves. */
  audienceColumns?: PgColumn[];
  /** Runs just before members move to another department, for what must outlast the move. */
  beforeDepartmentChange?(db: Db, memberIds: string[]): Promise<void>;
  /** Runs once members have changed department or role, and so may have left an audience. */
  afterPlacementChange?(context: MemberContext): Promise<void>;
  /** Why the caller, who sees it, may not add to it. */
  refusalToAdd?(thing: Thing, caller: Caller): Refusal | undefined;
  /** The ways in which things of this kind can wait for a member. */
  needsOf?(member: Bound<ViewerToday>): NeedRows[];
  files?: FileRules<Thing>;
  /** The id of the subject that it belongs to. */
  parentOf?(thing: Thing): string;
  /** The column that holds that id. */
  parentId?: PgColumn;
  /** The subjects that are deleted with it, each with the column that points at it. */
  children?: { subject: Subject; parentId: PgColumn }[];
}

export function subjectOf(subjects: Subject[], kind: SubjectKind): Subject {
  return found(subjects.filter((subject) => subject.kind === kind));
}
