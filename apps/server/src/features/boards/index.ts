export { clearDeletedBoards } from './deleteBoards';
export {
  addImportedCards,
  boardsImportedFrom,
  importedKind,
  possibleOwners,
  stageBoard,
  type ImportedBoard,
} from './importedBoards';
export type { ImportedCard } from './importedCards';
export { followPendingColumns } from './manyCards';
export { boardsOffboarding } from './offboarding';
export { lockBoard } from './outline';
export { boardRebuilds } from './rebuilds';
export { boardRoutes } from './routes';
export { boardSubject, taskSubject } from './subject';
