import type { Endpoint } from '@office/core/common';
import type { ImportQuery } from '@office/core/imports';
import type { z } from 'zod';

import type { AccountContext, MemberContext, OrganizationLock } from '../../http/context';
import type { AfterCommit, Route } from '../../http/route';
import type { Upload } from '../../http/upload';
import type { ContentOf, Format, OptionsOf } from './readers';
import { readUpload } from './readUpload';

export type ImportContext = AccountContext & MemberContext;

/** What an import would do. A preview ends here, so it says just what storing then does. */
export interface ImportPlan<Report> {
  report: Report;
  store(): Promise<void>;
}

export interface Importer<Name extends Format, Query, Report> {
  /** Its reader is given the query. */
  format: Name;
  /** For storing. A preview, and the wait for the file, hold up nobody. */
  lock?: OrganizationLock;
  /** Runs before the file is received, and again before `plan`. */
  authorize?(context: ImportContext): void;
  /** Writes nothing. */
  plan(context: ImportContext, content: ContentOf<Name>, query: Query): Promise<ImportPlan<Report>>;
}

/** Checks the caller, reads the file with no transaction open, then plans and stores in one. */
export function importRoute<
  Name extends Format,
  Query extends z.infer<typeof ImportQuery> & OptionsOf<Name>,
  Report,
>(
  endpoint: Endpoint & { upload: true; query: z.ZodType<Query>; reply: z.ZodType<Report> },
  importer: Importer<Name, Query, Report>,
): Route {
  function handle(
    context: ImportContext,
    { query, upload }: { query: Query; upload: Upload },
  ): Promise<AfterCommit<Report>> {
    importer.authorize?.(context);
    return Promise.resolve(async (_services, transact) => {
      const content = await readUpload(upload, importer.format, query);
      return transact(
        async (current) => {
          importer.authorize?.(current);
          const plan = await importer.plan(current, content, query);
          if (!query.preview) await plan.store();
          return plan.report;
        },
        query.preview ? 'shared' : importer.lock,
      );
    });
  }
  return { endpoint, handle, lock: 'shared' };
}
