import { threadApi, type ThreadApi, type ThreadKind } from '@office/core/threads';

import { serviceFor, type Service } from '@/api/service';

export function threadService(kind: ThreadKind): Service<ThreadApi> {
  return serviceFor(threadApi(kind));
}
