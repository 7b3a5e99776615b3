import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ask, Button, IconButton, showFailure } from '@/components';
import { i18n } from '@/i18n';
import { FILE_SOURCES } from '@/platform/fileSources';
import type { FileSource } from '@/platform/fileSources/types';

import { addUploads, type Upload } from '../services/uploads';

function askForSource(): Promise<FileSource | undefined> {
  return ask({
    title: i18n.t('files:attach'),
    answers: FILE_SOURCES.map((value) => ({ label: i18n.t(`files:sources.${value.name}`), value })),
  });
}

interface AttachButtonProps {
  place: Upload['place'];
  iconOnly?: boolean;
}

export function AttachButton({ place, iconOnly }: AttachButtonProps): ReactElement {
  const { t } = useTranslation('files');

  async function pick(): Promise<void> {
    const source = FILE_SOURCES.length > 1 ? await askForSource() : FILE_SOURCES[0];
    const files = await source?.pick();
    if (files) addUploads(place, files);
    else if (files === null) showFailure(t('denied'));
  }

  const action = {
    icon: 'attach',
    label: t('attach'),
    writes: true,
    onPress: () => pick().catch(() => showFailure(t('unreadable'))),
  } as const;
  return iconOnly ? (
    <IconButton {...action} label={t('attachToText')} />
  ) : (
    <Button {...action} compact kind="quiet" />
  );
}
