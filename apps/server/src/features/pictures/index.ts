export { erasePictures, picturesOf, servePicture, storePicture } from './pictures';
export { pictures } from './tables';
