import { HOUR, shiftInstant } from '@office/core/common';

import { JOBS } from '../../../jobs';
import { foundCompany } from '../../../testing/company';
import { rowsOf } from '../../../testing/migrations';

/** A company in which `owner` has made one of each thing that takes files, and all can see them. */
export async function foundOffice(server) {
  const company = await foundCompany(server);
  const { admin } = company;
  const permissions = ['publish_article', 'organize_activity', 'create_board'];
  await admin.patch(`/roles/${company.roleId('Editor')}`, { permissions });
  const owner = await company.hire('Olu Owner', { role: 'Editor' });
  const [mia, vic] = [await company.hire('Mia Member'), await company.hire('Vic Viewer')];

  const board = await owner.post('/boards', { name: 'Plan', kind: 'team' });
  const share = (...workers) =>
    owner.put(`/boards/${board.id}/shares`, {
      departmentIds: [],
      memberIds: workers.map(({ id }) => id),
      viewers: { memberIds: [vic.id] },
    });
  await share(mia, admin);

  const hour = {
    startAt: shiftInstant(server.now, HOUR),
    endAt: shiftInstant(server.now, 2 * HOUR),
  };
  const make = async (kind, path, fields) => ({
    kind,
    id: (await owner.post(path, { title: 'Work', ...fields })).id,
  });
  const { organization } = await admin.get('/me');

  return {
    ...{ admin, owner, mia, vic, board, share },
    task: await make('task', `/boards/${board.id}/tasks`),
    scheduleItem: await make('scheduleItem', '/schedule', { ...hour, participantIds: [mia.id] }),
    activity: await make('activity', '/activities', hour),
    article: await make('article', '/articles', { type: 'news', body: 'Hi', status: 'published' }),
    topic: await make('topic', '/topics', { text: 'First' }),

    blobCount: async () =>
      (
        await rowsOf(
          server.services.database,
          `select from blobs where org_id = '${organization.id}'`,
        )
      ).length,
    async sweep() {
      for (const job of [JOBS.clearUnusedFiles, JOBS.sweepBlobs]) await job(server.services);
    },
  };
}
