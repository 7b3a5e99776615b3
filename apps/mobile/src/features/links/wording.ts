import type { SearchKind } from '@office/core/search';
import type { SubjectStatus } from '@office/core/subjects';

import { i18n, translateName } from '@/i18n';
import { inOneLine } from '@/i18n/lines';

/** Such as "Article", or "Task · In progress". */
export function kindInWords(kind: SearchKind, status?: SubjectStatus | null): string {
  return inOneLine(
    i18n.t(`links:kinds.${kind}`),
    status?.done ? i18n.t('links:done') : status && translateName(status.name),
    status?.archived && i18n.t('links:archived'),
  );
}
