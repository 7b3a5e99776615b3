import { Image } from 'expo-image';

import { useSession } from '@/api/session';

import type { UsePictureSource } from './pictureSource.types';

useSession.subscribe(({ token }, before) => {
  if (before.token && token !== before.token) void Image.clearMemoryCache();
});

export const usePictureSource: UsePictureSource = (path) => {
  const { server, token } = useSession();
  return token
    ? { uri: `${server}/api${path}`, headers: { Authorization: `Bearer ${token}` } }
    : null;
};
