import { boardImportApi } from '@office/core/imports';

import { serviceFor } from '@/api/service';

export const boardImportService = serviceFor(boardImportApi);
