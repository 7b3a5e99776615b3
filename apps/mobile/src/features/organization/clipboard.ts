import { setStringAsync } from 'expo-clipboard';

import { showFailure, showSuccess } from '@/components';
import { i18n } from '@/i18n';

export async function copy(text: string): Promise<void> {
  if (await setStringAsync(text)) showSuccess(i18n.t('organization:copied'));
  else showFailure(i18n.t('organization:notCopied'));
}
