export { startHub } from './hub';
export {
  closeSessionStreams,
  closeStreams,
  publish,
  publishChange,
  publishEach,
  publishToMembers,
} from './publish';
export { liveRoutes } from './routes';
