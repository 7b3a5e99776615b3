import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components';

interface ArchivedBannerProps {
  of: 'board' | 'task';
  /** Missing for someone who may not restore it. */
  onRestore?: () => void;
}

export function ArchivedBanner({ of, onRestore }: ArchivedBannerProps): ReactElement {
  const { t } = useTranslation('boards');
  return (
    <Banner tone="neutral" icon="archive-outline" message={t(`archive.banner.${of}`)}>
      {onRestore && <Button compact writes label={t('archive.restore')} onPress={onRestore} />}
    </Banner>
  );
}
