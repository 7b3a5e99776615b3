import { invalid } from '../../http/refusal';
import type { ApiConfig } from '../../services';

export function assertAllowedAddress({ allowedEmailDomains }: ApiConfig, email: string): void {
  if (!allowedEmailDomains.some((domain) => domain === '*' || email.endsWith(`@${domain}`))) {
    throw invalid({ email: 'This server does not accept that domain. Use your work address.' });
  }
}
