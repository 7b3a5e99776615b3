import { endpointPath } from '@office/core/common';
import { filesApi } from '@office/core/files';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { Picture } from '@/components';

import type { PicturePagerProps } from './PicturePagerSlot';

/** One picture at a time: swipe to the next, and pinch or tap twice to zoom. */
export function PicturePager({ pictures, viewed, onView }: PicturePagerProps): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle>();
  const gallery = useRef<GalleryRefType>(null);
  const index = pictures.indexOf(viewed);
  useEffect(() => gallery.current?.setIndex(index), [index]);

  return (
    <GestureHandlerRootView
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {frame && (
        <Gallery
          ref={gallery}
          data={pictures}
          initialIndex={index}
          windowSize={3}
          maxScale={4}
          tapOnEdgeToItem={false}
          keyExtractor={({ id }) => id}
          onIndexChange={(reached) => onView(pictures[reached]?.id)}
          renderItem={({ id, name }) => (
            <View style={{ width: frame.width, height: frame.height }}>
              <Picture
                path={endpointPath(filesApi.content, { id })}
                label={name}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            </View>
          )}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
