export { deleteSubjects } from './deleteSubjects';
