// Stands in for the camera and the photo picker, after `ImagePickerModule.swift` and `.kt`, and for
// `ImageManipulatorModule.swift` and `.kt`. A picked photo keeps its metadata. The manipulator turns
// it into an upright bitmap, and saves only that.
import { cached, putInCache } from './files';
import { state } from './state';

// It takes a while to load, and most tests need no picture.
const sharp = (...given) => require('sharp')(...given);

async function pick(count, { isNamed }) {
  const assets = [];
  for (const [name, content] of Object.entries(state.photos).slice(0, count)) {
    assets.push({
      uri: putInCache('ImagePicker', content),
      fileName: isNamed ? name : null,
      mimeType: `image/${(await sharp(content).metadata()).format}`,
    });
  }
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: state.allowsCamera }),
  async launchCameraAsync() {
    if (!state.allowsCamera) throw new Error('Missing camera permission');
    return pick(1, { isNamed: false });
  },
  launchImageLibraryAsync: ({ allowsMultipleSelection = false } = {}) =>
    pick(allowsMultipleSelection ? Infinity : 1, { isNamed: true }),
};

const bitmapOf = (picture) => picture.raw().toBuffer({ resolveWithObject: true });
const pictureOf = ({ data, info }) => sharp(data, { raw: info });

/** A native object, which can't be used once it is released. */
function sharedObject(members) {
  const { proxy, revoke } = Proxy.revocable({ ...members, release: () => revoke() }, {});
  return proxy;
}

function imageOf(bitmap) {
  async function saveAsync({ format = 'jpeg', compress = 1, base64 = false } = {}) {
    const options = format === 'png' ? {} : { quality: Math.floor(compress * 100) };
    const content = await pictureOf(bitmap).toFormat(format, options).toBuffer();
    const uri = putInCache('ImageManipulator', content);
    return { uri, base64: base64 ? content.toString('base64') : null };
  }
  return sharedObject({ width: bitmap.info.width, height: bitmap.info.height, saveAsync });
}

function manipulate(uri) {
  let bitmap = bitmapOf(sharp(cached(uri)).autoOrient());
  function add(transform) {
    bitmap = bitmap.then(pictureOf).then(transform).then(bitmapOf);
    return context;
  }
  const context = sharedObject({
    resize: (size) => add((picture) => picture.resize({ ...size, fit: size.height && 'fill' })),
    crop: ({ originX: left, originY: top, width, height }) =>
      add((picture) => picture.extract({ left, top, width, height })),
    renderAsync: () => bitmap.then(imageOf),
  });
  return context;
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
};
