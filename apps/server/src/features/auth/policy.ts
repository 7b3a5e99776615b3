import { invalid } from '../../http/refusal';
import type { ApiConfig } from '../../services';
import { asciiAddress } from './addresses';

export function assertAllowedAddress({ allowedEmailDomains }: ApiConfig, email: string): void {
  const address = asciiAddress(email);
  if (!allowedEmailDomains.some((domain) => domain === '*' || address.endsWith(`@${domain}`))) {
    throw invalid({ email: 'This server does not accept that domain. Use your work address.' });
  }
}
