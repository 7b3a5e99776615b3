export { AttachButton } from './components/AttachButton';
export { FileCount } from './components/FileCount';
export { FileList } from './components/FileList';
export { Files } from './components/Files';
export { StorageRow } from './components/StorageRow';
export { Uploads } from './components/Uploads';
export { usePendingFiles, type PendingFiles } from './hooks/uploads';
