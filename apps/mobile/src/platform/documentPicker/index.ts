import { getDocumentAsync } from 'expo-document-picker';

/** A file on this device. */
export interface LocalDocument {
  name: string;
  size: number;
  /** A browser gives the file itself, and a phone the address of a copy. */
  content: Blob | { uri: string };
}

/** Lets the member choose a file. Nothing if they cancel. */
export async function pickDocument(): Promise<LocalDocument | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]) return undefined;
  const { name, size = 0, file, uri } = assets[0];
  return { name, size, content: file ?? { uri } };
}
