export { startHub } from './hub';
export {
  closeSessionStreams,
  closeStreams,
  publish,
  publishChange,
  publishCount,
  publishDeletion,
  publishEach,
  publishToEach,
  publishToMembers,
} from './publish';
export { liveRoutes } from './routes';
