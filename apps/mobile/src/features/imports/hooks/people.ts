import type { PeopleImportQuery, PeopleImportReport } from '@office/core/imports';

import { peopleImportService } from '../services/people';
import { useImport, type ImportFlow } from './useImport';

type Options = Pick<PeopleImportQuery, 'columns'>;

export function usePeopleImport(): ImportFlow<Options, PeopleImportReport> {
  return useImport<Options, PeopleImportReport>({
    initial: {},
    send: ({ query, ...upload }, previewed) =>
      peopleImportService.run({
        ...upload,
        query: { ...query, administrators: previewed?.administrators.length },
      }),
    changes: ['invite', 'department'],
  });
}
