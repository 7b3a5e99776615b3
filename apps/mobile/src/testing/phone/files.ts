// Stands in for the document picker, after `DocumentPickerModule.swift` and `.kt`, and for the part
// of `RCTNetworking.mm` and `NetworkingModule.kt` that sends the file at a body's `uri`.
import { http } from '@/api/http';

import { state } from './state';

const copies = new Map();

export const documentPicker = {
  async getDocumentAsync({ multiple = false } = {}) {
    const chosen = Object.entries(state.documents).slice(0, multiple ? undefined : 1);
    const assets = chosen.map(([name, content]) => {
      const uri = `file:///cache/DocumentPicker/${copies.size}`;
      copies.set(uri, content);
      return { name, uri, size: content.length };
    });
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};

http.interceptors.request.use(
  (request) => Object.assign(request, { data: copies.get(request.data?.uri) ?? request.data }),
  null,
  { synchronous: true },
);
