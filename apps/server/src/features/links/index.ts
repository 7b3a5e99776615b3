export { recordDeletion } from './deletions';
export { listMade, recordOrigin } from './origins';
export { linkRoutes } from './routes';
