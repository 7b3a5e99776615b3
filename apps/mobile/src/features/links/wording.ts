import { replaceAddresses } from '@office/core/links';
import type { SearchKind } from '@office/core/search';
import type { SubjectStatus } from '@office/core/subjects';

import { useSession } from '@/api/session';
import { i18n, translateName } from '@/i18n';
import { inOneLine } from '@/i18n/lines';

/** Such as "Article", or "Task · In progress". */
export function describeKind(kind: SearchKind, status?: SubjectStatus | null): string {
  return inOneLine(
    i18n.t(`links:kinds.${kind}`),
    status?.done ? i18n.t('links:done') : status && translateName(status.name),
    status?.archived && i18n.t('links:archived'),
  );
}

/** A preview of two lines has no room for an address, so it says "[Task]". */
export function withShortLinks(text: string): string {
  const { server } = useSession.getState();
  return server ? replaceAddresses(text, server, (kind) => `[${describeKind(kind)}]`) : text;
}
