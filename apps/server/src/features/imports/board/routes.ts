import { boardImportApi } from '@office/core/imports';

import { route, type Route } from '../../../http/route';
import { readUpload } from '../readUpload';
import { importBoard } from './importBoard';

export const boardImportRoutes: Route[] = [
  route(boardImportApi.run, ({ caller, language, now }, { query, upload }) =>
    Promise.resolve(async (_services, transact) => {
      const { timeZone = caller.timeZone } = query;
      const file = await readUpload(upload, 'board', { ...query, timeZone, language, now });
      return importBoard(transact, file, query);
    }),
  ),
];
