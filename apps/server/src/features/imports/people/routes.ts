import { peopleImportApi } from '@office/core/imports';

import { route, type Route } from '../../../http/route';
import { requirePermission } from '../../organization';
import { readUpload } from '../readUpload';
import { importPeople } from './importPeople';

export const peopleImportRoutes: Route[] = [
  route(peopleImportApi.run, ({ caller }, { query, upload }) => {
    requirePermission(caller, 'manage_org');
    return Promise.resolve(async (_services, transact) => {
      const list = await readUpload(upload, 'people', query);
      const lock = query.preview ? 'shared' : 'exclusive';
      return transact((context) => importPeople(context, list, query), lock);
    });
  }),
];
