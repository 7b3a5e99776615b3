import type { EmailCodeProof, EmailCodeRequest } from '@office/core/auth';
import { useMutation } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';

import type { SentCode } from '@/features/auth';
import { emailService } from '../services/settings';

export function useRequestEmailChange(): Mutation<EmailCodeRequest, SentCode> {
  return useMutation({
    mutationFn: async (body) => ({ ...body, ...(await emailService.requestCode({ body })) }),
  });
}

export function useChangeEmail(): Mutation<EmailCodeProof> {
  return useMutation({
    mutationFn: (body) => emailService.change({ body }),
    meta: { changes: ['member'] },
  });
}
