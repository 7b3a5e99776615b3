export { clearUnusedFiles, deleteFiles, removeEntryFiles } from './deleteFiles';
export { fileCountOf, filesOf, filesOn, presentFile, SUBJECT_ITSELF } from './listFiles';
export type { AssertOwnEntry, Host } from './policy';
export { fileRebuilds } from './rebuilds';
export { fileRoutes } from './routes';
export { files } from './tables';
