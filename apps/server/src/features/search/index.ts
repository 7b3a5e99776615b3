export { searchRoutes } from './routes';
export { warmUpSearch } from './warmUp';
