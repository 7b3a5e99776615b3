import type { Instant, PlainDate } from '@office/core/common';
import type { Need, NeedKind } from '@office/core/inbox';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import type { Viewer } from '../../http/context';

/** A member, and the time by their clock. */
export interface ViewerToday extends Viewer {
  now: Instant;
  today: PlainDate;
  endOfToday: Instant;
}

/** The rows of a subject's table that wait for a member in one way, and what is shown of each. */
export interface NeedRows extends Partial<
  Record<Exclude<keyof Need, 'need' | 'kind' | 'id' | 'title'>, SQLWrapper>
> {
  need: NeedKind;
  /** It must hold only for rows that the member sees. */
  where: SQL | undefined;
}
