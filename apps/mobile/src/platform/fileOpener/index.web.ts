import type { OpenFile } from './types';

export const openFile: OpenFile = async (url, as) => {
  // A tab that is opened only once the link has arrived counts as a pop-up.
  const tab = as === 'view' ? window.open() : null;
  try {
    const href = await url;
    if (tab) tab.location.replace(href);
    else Object.assign(document.createElement('a'), { href, download: '' }).click();
  } catch (error) {
    tab?.close();
    throw error;
  }
};
