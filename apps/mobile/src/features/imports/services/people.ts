import { peopleImportApi } from '@office/core/imports';

import { serviceFor } from '@/api/service';

export const peopleImportService = serviceFor(peopleImportApi);
