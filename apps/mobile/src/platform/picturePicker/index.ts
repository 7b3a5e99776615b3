import { PICTURE_DATA_LIMIT, PICTURE_PIXEL_LIMIT, PICTURE_SIDE_LIMIT } from '@office/core/pictures';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** A picture on this device. */
export interface LocalPicture {
  uri: string;
  mimeType?: string;
}

export interface Shape {
  /** A wider picture is shrunk to this many pixels. A tall one, like a screenshot, stays tall. */
  width: number;
  /** Cuts a square out of the middle. */
  square?: boolean;
}

const QUALITIES = [0.85, 0.6, 0.3];
const SHRINK_STEPS = [1, 0.7, 0.5, 0.35, 0.25];

/** From the best to the smallest. JPEG would turn what is transparent black, so only photos get it. */
function encodingsFor({ mimeType = '' }: LocalPicture): SaveOptions[] {
  const lossy = (format: SaveFormat): SaveOptions[] =>
    QUALITIES.map((compress) => ({ format, compress }));
  return /^image\/(jpeg|hei[cf])$/.test(mimeType)
    ? lossy(SaveFormat.JPEG)
    : [{ format: SaveFormat.PNG }, ...lossy(SaveFormat.WEBP)];
}

/** The picture in base64, small enough for the server to take. */
export async function shrinkPicture(picture: LocalPicture, shape: Shape): Promise<string> {
  const editing = ImageManipulator.manipulate(picture.uri);
  // The size that the picker reports may be missing, or that of the photo before it is turned upright.
  const whole = await editing.renderAsync();
  const shorter = Math.min(whole.width, whole.height);
  const { width, height } = shape.square ? { width: shorter, height: shorter } : whole;
  const originX = Math.floor((whole.width - width) / 2);
  const originY = Math.floor((whole.height - height) / 2);
  editing.crop({ originX, originY, width, height });
  const fittingWidth = Math.min(
    width,
    shape.width,
    (PICTURE_SIDE_LIMIT * width) / height,
    Math.sqrt((PICTURE_PIXEL_LIMIT * width) / height),
  );

  for (const step of SHRINK_STEPS) {
    const scaled = (length: number): number =>
      Math.max(1, Math.floor((length * fittingWidth * step) / width));
    if (fittingWidth * step < width) {
      editing.resize({ width: scaled(width), height: scaled(height) });
    }
    const shrunk = await editing.renderAsync();
    for (const encoding of encodingsFor(picture)) {
      // Safari can't write WebP, so there a PNG is shrunk until it fits.
      const saved = await shrunk.saveAsync({ ...encoding, base64: true }).catch(() => undefined);
      if (saved?.base64 && saved.base64.length <= PICTURE_DATA_LIMIT) return saved.base64;
    }
  }
  throw new Error('The picture is too large at every size');
}

/** Lets the member choose a picture. Nothing if they cancel. */
export async function pickPicture(): Promise<LocalPicture | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0];
}
