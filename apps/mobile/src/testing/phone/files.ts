// Stands in for the document picker, after `DocumentPickerModule.swift` and `.kt`, for a file's size
// in `FileSystemModule`, and for the part of `RCTNetworking.mm` and `NetworkingModule.kt` that sends
// the file at a body's `uri`.
import { http } from '@/api/http';

import { state } from './state';

const cache = new Map();

export const cached = (uri) => cache.get(uri);

/** Gives the new file's `uri`. */
export function putInCache(folder, content) {
  const uri = `file:///cache/${folder}/${cache.size}`;
  cache.set(uri, content);
  return uri;
}

export const documentPicker = {
  async getDocumentAsync({ multiple = false } = {}) {
    const chosen = Object.entries(state.documents).slice(0, multiple ? undefined : 1);
    const assets = chosen.map(([name, content]) => ({
      name,
      uri: putInCache('DocumentPicker', content),
      size: content.length,
    }));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};

export const fileSystem = {
  File: class {
    constructor(uri) {
      this.size = cached(uri)?.length ?? null;
    }
  },
};

http.interceptors.request.use(
  (request) => Object.assign(request, { data: cached(request.data?.uri) ?? request.data }),
  null,
  { synchronous: true },
);
