import { MINUTE } from '@office/core/common';

import { clearExpired } from './features/auth';
import { clearDeletedBoards, followPendingColumns } from './features/boards';
import { clearUnusedFiles } from './features/files';
import { clearOldNotices, mailMornings, mailUnreadNotices } from './features/inbox';
import { writePendingNotices } from './features/notices';
import {
  clearDeletedOrganizations,
  mailInvitations,
  storePendingInvitations,
} from './features/organization';
import {
  applyPendingActivityItems,
  clearCancelledMeetings,
  clearDeletedImports,
  erasePendingItems,
} from './features/schedule';
import { sweepBlobs } from './features/storage';
import { loggable } from './http/failures';
import { clearOldMail } from './mail/queue';
import { repeat } from './repeat';
import type { Job, Services } from './services';
import { subjects } from './subjects';

export const JOBS: Record<string, Job> = {
  applyPendingActivityItems,
  followPendingColumns,
  storePendingInvitations,
  writePendingNotices,
  erasePendingItems,
  clearExpired,
  clearCancelledMeetings,
  clearDeletedBoards,
  clearDeletedImports,
  clearDeletedOrganizations,
  clearOldNotices,
  clearOldMail,
  clearUnusedFiles,
  sweepBlobs,
  mailUnreadNotices: mailUnreadNotices(subjects),
  mailInvitations,
  mailMornings: mailMornings(subjects),
};

/** Runs the jobs in turn, now and each minute. Returns the function that stops them. */
export function startJobs(services: Services): () => Promise<void> {
  return repeat(MINUTE, async (stopping) => {
    for (const [name, job] of Object.entries(JOBS)) {
      await job(services, stopping).catch((error: Error) =>
        services.log.error({ job: name, error: loggable(error) }, 'job failed'),
      );
    }
  });
}
