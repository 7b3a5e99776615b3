export { notify, type SubjectTitle } from './notify';
export { notices } from './tables';
