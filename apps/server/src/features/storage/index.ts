export {
  discardBlobs,
  discardSomeBlobsOf,
  keepBlobs,
  sweepBlobs,
  withNewBlobs,
  type StoredBlob,
  type WriteBlob,
} from './blobs';
export { serveBlob } from './serveBlob';
export { assertRoomFor, getStorageUse } from './totals';
