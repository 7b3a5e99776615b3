export * from './DragSurface';
