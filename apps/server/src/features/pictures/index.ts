export {
  erasePictures,
  picturesOf,
  servePicture,
  withPicture,
  type StorePicture,
} from './pictures';
export { pictures } from './tables';
