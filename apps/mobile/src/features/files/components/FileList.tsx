import { endpointPath } from '@office/core/common';
import { DOWNLOAD_TYPE, filesApi, type StoredFile } from '@office/core/files';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ListRow, Picture, Row, Stack, Tappable } from '@/components';
import { colors, radius } from '@/theme';

import { openStoredFile, useRemoveFile } from '../hooks/files';
import { useFinishUploads } from '../hooks/uploads';
import { describeFile, iconOf } from '../wording';
import { PictureViewer } from './PictureViewer';

const THUMBNAIL_SIDE = 104;
/** Of pictures, and of other files. An outing's 500 photos are not all loaded to read a comment. */
const SHOWN = { atFirst: 12, eachTime: 48 };

/** Pictures as thumbnails, and then the other files as rows. */
export function FileList({ files }: { files: StoredFile[] }): ReactElement {
  const { t } = useTranslation('files');
  const remove = useRemoveFile();
  useFinishUploads(files);
  const [shown, setShown] = useState(SHOWN.atFirst);
  const [viewedId, setViewedId] = useState<string>();
  const pictures = files.filter(({ hasThumbnail }) => hasThumbnail);
  const others = files.filter(({ hasThumbnail }) => !hasThumbnail);
  const viewed = pictures.find(({ id }) => id === viewedId);
  const hiddenCount = pictures.slice(shown).length + others.slice(shown).length;

  return (
    <Stack gap="small">
      {pictures.length > 0 && (
        <Row wrap>
          {pictures.slice(0, shown).map(({ id, name }) => (
            <Tappable key={id} aria-label={name} onPress={() => setViewedId(id)}>
              <Picture path={endpointPath(filesApi.thumbnail, { id })} style={styles.thumbnail} />
            </Tappable>
          ))}
        </Row>
      )}
      {others.slice(0, shown).map((file) => (
        <View key={file.id} style={styles.outline}>
          <ListRow
            lead={iconOf(file.name)}
            title={file.name}
            detail={describeFile(file)}
            onPress={() =>
              openStoredFile(file, file.mediaType === DOWNLOAD_TYPE ? 'download' : 'view')
            }
          >
            {file.can.remove && (
              <IconButton
                writes
                icon="trash-outline"
                color="muted"
                label={t('remove', { name: file.name })}
                onPress={() => remove(file)}
              />
            )}
          </ListRow>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          compact
          kind="link"
          label={t('showMore', { count: hiddenCount })}
          onPress={() => setShown(shown + SHOWN.eachTime)}
        />
      )}
      {viewed && (
        <PictureViewer pictures={pictures} viewed={viewed} onView={setViewedId} onRemove={remove} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
    borderRadius: radius.row,
    backgroundColor: colors.control,
  },
  // Sets a row apart from the comment that it is in, which has the same colour.
  outline: { borderWidth: 1, borderColor: colors.control, borderRadius: radius.row },
});
