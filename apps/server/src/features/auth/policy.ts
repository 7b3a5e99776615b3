import { invalid } from '../../http/refusal';
import type { ApiConfig } from '../../services';
import { asciiAddress } from './addresses';

export function isAllowedAddress({ allowedEmailDomains }: ApiConfig, email: string): boolean {
  const address = asciiAddress(email);
  return allowedEmailDomains.some((domain) => domain === '*' || address.endsWith(`@${domain}`));
}

export function assertAllowedAddress(config: ApiConfig, email: string): void {
  if (!isAllowedAddress(config, email)) {
    throw invalid({ email: 'This server does not accept that domain. Use your work address.' });
  }
}
