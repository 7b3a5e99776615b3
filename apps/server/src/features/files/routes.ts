import { filesApi, MEGABYTE } from '@office/core/files';

import { route, type Route } from '../../http/route';
import { requirePermission } from '../organization';
import { getStorageUse } from '../storage';
import { addFile, attachFiles } from './addFiles';
import { removeFile } from './deleteFiles';
import { listFiles } from './listFiles';
import type { Hosts } from './policy';
import { asLinkMaker, makeLink, serveFile, serveThumbnail } from './serveFiles';

export function fileRoutes(hosts: Hosts): Route[] {
  const { subjects } = hosts;
  return [
    route(filesApi.list, (context, { query }) => listFiles(context, subjects, query)),
    route(filesApi.add, (context, { query, upload }) =>
      addFile(context, hosts, query, upload, query),
    ),
    route(filesApi.addPending, (context, { query, upload }) =>
      addFile(context, hosts, query, upload),
    ),
    route(filesApi.attach, (context, { query, body }) =>
      attachFiles(context, hosts, query, body.fileIds),
    ),
    route(filesApi.limit, ({ config }) =>
      Promise.resolve({
        size: Math.floor(config.fileLimitMb * MEGABYTE),
      }),
    ),
    route(filesApi.content, (context, { params, range }) =>
      serveFile(context, subjects, params.id, range),
    ),
    route(filesApi.thumbnail, (context, { params }) =>
      serveThumbnail(context, subjects, params.id),
    ),
    route(filesApi.makeLink, (context, { params }) => makeLink(context, subjects, params.id)),
    route(filesApi.followLink, async (context, { params, query, range }) =>
      serveFile(await asLinkMaker(context, params.id, query.key), subjects, params.id, range),
    ),
    route(filesApi.remove, (context, { params }) => removeFile(context, subjects, params.id)),
    route(filesApi.storage, (context) => {
      requirePermission(context.caller, 'manage_org');
      return getStorageUse(context);
    }),
  ];
}
