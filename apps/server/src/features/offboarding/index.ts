export { offboardingRoutes } from './routes';
