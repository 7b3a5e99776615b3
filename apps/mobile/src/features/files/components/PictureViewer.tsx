import type { StoredFile } from '@office/core/files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FullScreen, IconButton, Row, Text } from '@/components';
import { layout, space } from '@/theme';

import { openStoredFile } from '../hooks/files';
import { describeFile } from '../wording';
import { PicturePagerSlot, type PicturePagerProps } from './PicturePagerSlot';

interface PictureViewerProps extends PicturePagerProps {
  /** With no id, it closes. */
  onView: (id?: string) => void;
  onRemove: (picture: StoredFile) => unknown;
}

export function PictureViewer({ onRemove, ...pager }: PictureViewerProps): ReactElement {
  const { t } = useTranslation('files');
  const { pictures, viewed, onView } = pager;
  const { name } = viewed;
  const [index, count] = [pictures.indexOf(viewed), pictures.length];
  const step = (by: number): void => onView(pictures.at((index + by) % count)?.id);

  return (
    <FullScreen
      title={name}
      onClose={() => onView()}
      actions={
        <>
          <IconButton
            icon="download-outline"
            label={t('viewer.save', { name })}
            onPress={() => openStoredFile(viewed, 'download')}
          />
          {viewed.can.remove && (
            <IconButton
              writes
              icon="trash-outline"
              label={t('remove', { name })}
              onPress={() => onRemove(viewed)}
            />
          )}
        </>
      }
    >
      <PicturePagerSlot.View {...pager} />
      <Row style={[styles.foot, layout.readable]}>
        {count > 1 && (
          <IconButton icon="chevron-back" label={t('viewer.previous')} onPress={() => step(-1)} />
        )}
        <View aria-live="polite" style={layout.fill}>
          {count > 1 && <Text centered>{t('viewer.place', { number: index + 1, count })}</Text>}
          <Text variant="meta" centered>
            {describeFile(viewed)}
          </Text>
        </View>
        {count > 1 && (
          <IconButton icon="chevron-forward" label={t('viewer.next')} onPress={() => step(1)} />
        )}
      </Row>
    </FullScreen>
  );
}

const styles = StyleSheet.create({ foot: { padding: space.small } });
