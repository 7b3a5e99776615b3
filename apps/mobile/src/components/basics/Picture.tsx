import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { usePictureSource } from '@/api/pictureSource';

interface PictureProps extends Pick<ImageProps, 'style' | 'contentFit' | 'onLoad'> {
  /** Its path under `/api`. What a path shows never changes. */
  path: string;
  /** Leave it out for decoration. */
  label?: string;
}

/** A picture that only members may see, so it is never written to disk. Clear until it loads. */
export function Picture({ path, label = '', ...image }: PictureProps): ReactElement {
  return (
    <Image
      {...image}
      source={usePictureSource(path)}
      recyclingKey={path}
      cachePolicy="memory"
      accessible={label !== ''}
      accessibilityLabel={label}
    />
  );
}
