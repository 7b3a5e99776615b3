import { SIGN_IN_MINUTES, type CodeDelivery, type EmailCodeRequest } from '@office/core/auth';
import { MINUTE } from '@office/core/common';

import { expiringValue } from '@/api/expiringValue';

export type SentCode = EmailCodeRequest & CodeDelivery;

/** A phone may reload the app while its owner reads the e-mail, so the device notes where it went. */
export const lastSentCode = expiringValue<SentCode>('sent-code', SIGN_IN_MINUTES * MINUTE);
