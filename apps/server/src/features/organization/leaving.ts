import type { MemberContext } from '../../http/context';

/** A feature's part when a member leaves. It runs under the organization's exclusive lock. */
export interface Leaving {
  /** How many of the member's things `handOver` would pass on. */
  count?(context: MemberContext, memberId: string): Promise<number>;
  /** Runs once the member is marked as removed. */
  handOver?(context: MemberContext, memberId: string, successorId: string): Promise<void>;
  /** Runs after `handOver` when an account is deleted, and erases what nobody else sees. */
  erase?(context: MemberContext, memberId: string): Promise<void>;
}
