import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.More')}>{null}</TabScreen>;
}
