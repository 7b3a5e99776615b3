import { openBrowserAsync } from 'expo-web-browser';

import type { OpenFile } from './types';

/** The system's browser sheet shows what it can, and offers the rest to other apps. */
export const openFile: OpenFile = async (url) => {
  await openBrowserAsync(await url);
};
