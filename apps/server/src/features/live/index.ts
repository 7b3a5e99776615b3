export { startHub } from './hub';
export {
  closeSessionStreams,
  closeStreams,
  publish,
  publishChange,
  publishCount,
  publishDeletion,
  publishEach,
  publishToMembers,
} from './publish';
export { liveRoutes } from './routes';
