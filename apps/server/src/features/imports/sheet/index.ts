export { matchColumns, type Layout, type Row, type SheetRow } from './columns';
export { readRows } from './rows';
