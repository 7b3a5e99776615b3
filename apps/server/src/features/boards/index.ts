export { boardsLeaving } from './leaving';
export { boardTitle, taskTitle } from './policy';
export { boardRoutes } from './routes';
