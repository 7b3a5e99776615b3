import { searchApi } from '@office/core/search';

import { serviceFor } from '@/api/service';

export const searchService = serviceFor(searchApi);
