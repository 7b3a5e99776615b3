import { Image } from 'expo-image';

import { onSessionEnd, useSession } from '@/api/session';

import type { UsePictureSource } from './types';

onSessionEnd(() => void Image.clearMemoryCache());

export const usePictureSource: UsePictureSource = (path) => {
  const { server, token } = useSession();
  return token
    ? { uri: `${server}/api${path}`, headers: { Authorization: `Bearer ${token}` } }
    : null;
};
