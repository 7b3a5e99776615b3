import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';

export function SearchButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('search');
  return <IconButton icon="search" color="text" label={t('open')} onPress={onPress} />;
}
