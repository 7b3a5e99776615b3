export type { Audience } from './audience';
export { startHub } from './hub';
export { closeStreams, publish, publishEach } from './publish';
export { liveRoutes } from './routes';
