import { PICTURE_DATA_LIMIT, type PictureUpload } from '@office/core/pictures';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

export interface Shape {
  /** The longer side is shrunk to this many pixels. */
  side: number;
  /** Cuts a square out of the middle. */
  square?: boolean;
}

const JPEG_QUALITIES = [0.85, 0.6, 0.3].map((compress) => ({ format: SaveFormat.JPEG, compress }));

async function shrink(
  { uri, mimeType }: ImagePickerAsset,
  { side, square }: Shape,
): Promise<string> {
  const editing = ImageManipulator.manipulate(uri);
  // The size that the picker reports may be missing, or that of the photo before it is turned upright.
  const whole = await editing.renderAsync();
  const shorter = Math.min(whole.width, whole.height);
  const { width, height } = square ? { width: shorter, height: shorter } : whole;
  const scale = Math.min(1, side / Math.max(width, height));
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  const shrunk = await editing
    .crop({
      originX: Math.floor((whole.width - width) / 2),
      originY: Math.floor((whole.height - height) / 2),
      width,
      height,
    })
    .resize({ width: scaled(width), height: scaled(height) })
    .renderAsync();

  // A screenshot or a logo stays sharp and transparent if it fits as it is.
  const lossless = mimeType === 'image/png' ? [{ format: SaveFormat.PNG }] : [];
  for (const encoding of [...lossless, ...JPEG_QUALITIES]) {
    const { base64 } = await shrunk.saveAsync({ ...encoding, base64: true });
    if (base64 && base64.length <= PICTURE_DATA_LIMIT) return base64;
  }
  throw new Error('The picture is too large at every quality');
}

/** Lets the member choose a picture, and shrinks it. Null if they cancel. */
export async function pickPicture(shape: Shape): Promise<PictureUpload | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0] ? { id: randomUUID(), data: await shrink(assets[0], shape) } : null;
}
