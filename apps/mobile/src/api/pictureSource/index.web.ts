import { MINUTE } from '@office/core/common';
import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';

import { http } from '@/api/http';

import type { UsePictureSource } from './types';

async function download(path: string): Promise<ImageSource> {
  const { data } = await http.get<Blob>(path, { responseType: 'blob', timeout: MINUTE });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve({ uri: reader.result as string });
    reader.onerror = reject;
    reader.readAsDataURL(data);
  });
}

/** The browser may not cache pictures, so a query holds each one: in memory, until sign-out. */
export const usePictureSource: UsePictureSource = (path) =>
  useQuery({
    queryKey: ['picture', path],
    queryFn: () => download(path),
    staleTime: 'static',
    gcTime: 10 * MINUTE,
  }).data ?? null;
