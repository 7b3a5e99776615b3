export { fromLines, isBlobPiece, toLines, type Snapshot } from './format';
export { loadSnapshot, planLoad } from './load';
export { takeSnapshot } from './take';
