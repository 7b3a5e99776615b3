import type { BoardOutline, Task } from '@office/core/boards';

import type { Context } from '../../http/context';
import { publish, type Audience } from '../live';

type Shared = Pick<BoardOutline, 'id' | 'ownerId' | 'departmentIds' | 'memberIds'>;

export function audienceOf({ ownerId, departmentIds, memberIds }: Shared): Audience {
  return { departmentIds, memberIds: [ownerId, ...memberIds] };
}

export function publishBoard({ db }: Context, board: Shared): void {
  publish(db, audienceOf(board), { kind: 'board', id: board.id });
}

export function publishTask({ db }: Context, { id, board }: Pick<Task, 'id' | 'board'>): void {
  publish(db, audienceOf(board), { kind: 'task', id, parentId: board.id });
}
