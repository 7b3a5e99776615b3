export { useEditTasks } from './hooks/batch';
