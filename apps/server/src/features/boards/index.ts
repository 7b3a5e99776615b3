export { boardsOffboarding } from './offboarding';
export { boardTitle, taskTitle } from './policy';
export { boardRoutes } from './routes';
