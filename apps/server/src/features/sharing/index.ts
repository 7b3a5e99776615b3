export { sharingRoutes } from './routes';
export { notifyOfWidening } from './widening';
