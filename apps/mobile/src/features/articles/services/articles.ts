import { articlesApi, tagsApi } from '@office/core/articles';
import { endpointPath } from '@office/core/common';

import { serviceFor } from '@/api/service';

export const articlesService = serviceFor(articlesApi);
export const tagsService = serviceFor(tagsApi);

export function picturePath(articleId: string, pictureId: string): string {
  return endpointPath(articlesApi.picture, { id: articleId, pictureId });
}
