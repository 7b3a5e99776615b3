import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';

import { pickDocuments, type LocalDocument } from '../documentPicker';
import type { FileSource } from './types';

/** A photographed page stays legible at this size. */
const PHOTO_PIXELS = 3000 * 2000;
const PHOTO_QUALITY = 0.85;

/** Only its pixels are written anew, so it comes out upright and without the place where it was taken. */
async function shrinkPhoto({ uri, fileName, mimeType }: ImagePickerAsset): Promise<LocalDocument> {
  const editing = ImageManipulator.manipulate(uri);
  const whole = await editing.renderAsync();
  const scale = Math.sqrt(PHOTO_PIXELS / (whole.width * whole.height));
  if (scale < 1) editing.resize({ width: Math.round(whole.width * scale) });
  const shrunk = await editing.renderAsync();
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await shrunk.saveAsync({ format, compress: PHOTO_QUALITY });
  // Each holds a whole bitmap, and thirty photos would not fit in memory.
  for (const held of [editing, whole, shrunk]) held.release();

  return {
    name: `${(fileName ?? 'Photo').replace(/\.\w+$/, '')}.${format}`,
    size: new File(saved.uri).size,
    content: { uri: saved.uri },
  };
}

async function shrinkEach({ assets }: ImagePickerResult): Promise<LocalDocument[]> {
  const photos = [];
  for (const asset of assets ?? []) photos.push(await shrinkPhoto(asset));
  return photos;
}

async function takePhoto(): Promise<LocalDocument[] | null> {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? launchCameraAsync().then(shrinkEach) : null;
}

function pickPhotos(): Promise<LocalDocument[]> {
  return launchImageLibraryAsync({ allowsMultipleSelection: true }).then(shrinkEach);
}

export const FILE_SOURCES: FileSource[] = [
  { name: 'camera', pick: takePhoto },
  { name: 'photos', pick: pickPhotos },
  { name: 'documents', pick: pickDocuments },
];
