import { SIGN_IN_MINUTES, type CodeDelivery, type EmailCodeRequest } from '@office/core/auth';
import { MINUTE } from '@office/core/common';

import { deviceStorage } from '@/api/session';

// A phone may reload the app while its owner reads the e-mail, so the device notes where it went.

export type SentCode = EmailCodeRequest & CodeDelivery;

interface Kept {
  sent: SentCode;
  expiresAt: number;
}

const KEY = 'sent-code';

export function keepSentCode(sent: SentCode): Promise<void> {
  const kept: Kept = { sent, expiresAt: Date.now() + SIGN_IN_MINUTES * MINUTE };
  return deviceStorage.write(KEY, JSON.stringify(kept));
}

export function forgetSentCode(): Promise<void> {
  return deviceStorage.remove(KEY);
}

export async function readSentCode(): Promise<SentCode | null> {
  const kept = JSON.parse((await deviceStorage.read(KEY)) ?? 'null') as Kept | null;
  if (kept && kept.expiresAt > Date.now()) return kept.sent;
  await forgetSentCode();
  return null;
}
