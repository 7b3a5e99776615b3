export { recordDeletion } from './deletions';
export { recordOrigin } from './origins';
export { linkRoutes } from './routes';
