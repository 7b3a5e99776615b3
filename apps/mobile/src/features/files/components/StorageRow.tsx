import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';

import { useStorageUse } from '../hooks/files';
import { formatSize } from '../wording';

const NEARLY_FULL = 0.9;

/** For administrators. */
export function StorageRow(): ReactElement {
  const { t } = useTranslation('files');
  const { data } = useStorageUse();
  return (
    <ListRow
      lead="server-outline"
      title={t('storage.title')}
      tone={data && data.used > data.limit * NEARLY_FULL ? 'overdue' : undefined}
      detail={
        data && t('storage.used', { used: formatSize(data.used), limit: formatSize(data.limit) })
      }
    />
  );
}
