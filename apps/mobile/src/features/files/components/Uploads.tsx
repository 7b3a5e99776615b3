import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Icon, IconButton, ProgressBar, Row, Stack, Text } from '@/components';
import { useIncomingFiles } from '@/platform/incomingFiles';
import type { FileReceiver } from '@/platform/incomingFiles/types';
import { colors, radius, space } from '@/theme';

import { useUploads } from '../hooks/uploads';
import { addUploads, cancelUpload, retryUpload, type Upload } from '../services/uploads';
import { formatSize, iconOf } from '../wording';

function Status({ upload: { file, error, isStored, percent } }: { upload: Upload }): ReactElement {
  const { t } = useTranslation('files');
  if (error) return <Text color="overdueText">{error}</Text>;
  if (isStored) return <Text variant="meta">{formatSize(file.size)}</Text>;
  return <ProgressBar percent={percent} label={t('upload.progress', { name: file.name })} />;
}

function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation('files');
  const { name } = upload.file;
  return (
    <Row gap="medium" style={styles.row}>
      <Icon name={iconOf(name)} />
      <Stack fill gap="tiny">
        <Text variant="bodyStrong">{name}</Text>
        <Status upload={upload} />
      </Stack>
      {upload.error ? (
        <IconButton
          writes
          icon="refresh"
          label={t('upload.retry', { name })}
          onPress={() => retryUpload(upload)}
        />
      ) : null}
      <IconButton
        icon="close"
        color="muted"
        label={t('upload.cancel', { name })}
        onPress={() => cancelUpload(upload)}
      />
    </Row>
  );
}

interface UploadsProps extends Pick<FileReceiver, 'area'> {
  place: Upload['place'];
  /** It takes the files that are dropped on its screen, or pasted there. */
  receives?: boolean;
}

/** The files that are on their way to one place, or wait there for it to be saved. */
export function Uploads({ place, receives = false, area }: UploadsProps): ReactElement {
  const { t } = useTranslation('files');
  const isAimedAt = useIncomingFiles({
    enabled: useIsFocused() && receives,
    area,
    onFiles: (files) => addUploads(place, files),
  });
  return (
    <>
      {useUploads(place).map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {isAimedAt && <Banner tone="accent" icon="attach" message={t('drop')} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: space.tiny,
    paddingLeft: space.medium,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
});
