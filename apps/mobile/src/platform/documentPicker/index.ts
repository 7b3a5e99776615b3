import { getDocumentAsync } from 'expo-document-picker';

/** A file on this device. */
export interface LocalDocument {
  name: string;
  size: number;
  /** A browser gives the file itself, and a phone the address of a copy. */
  content: Blob | { uri: string };
}

/** Lets the member choose files. None if they cancel. */
export async function pickDocuments({ multiple = true } = {}): Promise<LocalDocument[]> {
  const { assets } = await getDocumentAsync({ base64: false, multiple });
  return (assets ?? []).map(({ name, size = 0, file, uri }) => ({
    name,
    size,
    content: file ?? { uri },
  }));
}

export async function pickDocument(): Promise<LocalDocument | undefined> {
  return (await pickDocuments({ multiple: false }))[0];
}
