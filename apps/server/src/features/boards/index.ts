export { clearDeletedBoards } from './deleteBoards';
export { boardsOffboarding } from './offboarding';
export { boardRoutes } from './routes';
export { boardSubject, taskSubject } from './subject';
