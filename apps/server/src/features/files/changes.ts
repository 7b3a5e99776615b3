import type { MemberContext } from '../../http/context';
import { publishChange, publishCount, publishEach } from '../live';
import { SUBJECT_ITSELF } from './listFiles';
import type { FileRow, Host } from './policy';

/** Tells a thing, and whoever sees it, that files were added to it (1) or removed (-1). */
export async function reportChange(
  context: MemberContext,
  { subject, thing }: Host,
  by: 1 | -1,
  changed: FileRow[],
): Promise<void> {
  if (changed.length === 0) return;
  const own = changed.filter(({ entryNumber }) => entryNumber === SUBJECT_ITSELF);
  await subject.files?.onChange?.(context, thing, {
    by: by * changed.length,
    ownNames: own.map(({ name }) => name),
  });

  const audience = subject.audienceOf(thing);
  publishEach(
    context,
    changed.map(({ id }) => ({ audience, change: { kind: 'file', id, parentId: thing.id } })),
  );
  if (own.length > 0) return publishChange(context, subject, thing);
  const parentId = subject.parentOf?.(thing);
  publishCount(context, audience, { kind: subject.kind, id: thing.id, parentId });
}
