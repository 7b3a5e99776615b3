import { calendarImportApi } from '@office/core/imports';

import { serviceFor } from '@/api/service';

export const calendarImportService = serviceFor(calendarImportApi);
