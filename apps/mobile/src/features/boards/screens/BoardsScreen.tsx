import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen';

export function BoardsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.Boards')}>{null}</TabScreen>;
}
