export { useClashes } from './hooks/clashes';
export { itemsIn, useTickItem } from './hooks/items';
