export { clearDeletedBoards } from './deleteBoards';
export { boardsOffboarding } from './offboarding';
export { boardRebuilds } from './rebuilds';
export { boardRoutes } from './routes';
export { boardSubject, taskSubject } from './subject';
