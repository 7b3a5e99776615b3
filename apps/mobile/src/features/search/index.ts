export { SearchButton } from './components/SearchButton';
export { useRememberOpened } from './hooks/openedLast';
export { useSearchKey } from './hooks/searchKey';
