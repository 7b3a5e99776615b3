import { filesApi } from '@office/core/files';

import { serviceFor } from '@/api/service';

export const filesService = serviceFor(filesApi);
