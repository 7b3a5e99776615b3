import { calendarImportApi } from '@office/core/imports';

import { route, type Route } from '../../../http/route';
import { speakers } from '../../../languages';
import { listImports, takeBackImport } from '../../schedule';
import { readUpload } from '../readUpload';
import { importCalendar } from './importCalendar';

export const calendarImportRoutes: Route[] = [
  route(calendarImportApi.run, ({ caller, language, now }, { query, upload }) =>
    Promise.resolve(async (_services, transact) => {
      const { memberId } = caller;
      const { timeZone = caller.timeZone } = query;
      const file = await readUpload(upload, 'calendar', { memberId, timeZone, language, now });
      return importCalendar(transact, file, query, speakers[language]);
    }),
  ),
  route(calendarImportApi.list, (context, { query }) => listImports(context, query)),
  route(calendarImportApi.takeBack, (context, { params }) => takeBackImport(context, params.id)),
];
