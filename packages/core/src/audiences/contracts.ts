import { z } from 'zod';

import { Id, QueryFlag, type Endpoint } from '../common';
import { SubjectRef } from '../subjects';
import { ChosenAudience } from './audience';

/** Narrows a list to the things whose audience names my department. */
export const AudienceFilter = z.object({ forMyDepartment: QueryFlag.optional() });
export type AudienceFilter = z.infer<typeof AudienceFilter>;

export const AudienceProposal = z.object({
  audience: ChosenAudience,
  /** Who sees the thing whatever its audience. By default the caller. */
  ownerId: Id.optional(),
  /** The stored thing whose audience this would replace. */
  subject: SubjectRef.optional(),
});
export type AudienceProposal = z.infer<typeof AudienceProposal>;

export const AudiencePreview = z.object({
  memberCount: z.int(),
  /** Those of them who don't see the subject now. */
  newReaderCount: z.int(),
  /** The comments or posts that they would be shown. */
  entryCount: z.int(),
  /** The files that they would be shown, those of comments and posts included. */
  fileCount: z.int(),
});
export type AudiencePreview = z.infer<typeof AudiencePreview>;

export const audiencesApi = {
  preview: {
    method: 'post',
    path: '/audiences/preview',
    summary: 'Count an audience, and what it would newly be shown. It stores nothing',
    body: AudienceProposal,
    reply: AudiencePreview,
  },
} as const satisfies Record<string, Endpoint>;
