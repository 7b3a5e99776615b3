export type { Audience } from './addresses';
export { startHub } from './hub';
export { closeStreams, publish, publishEach } from './publish';
export { liveRoutes } from './routes';
