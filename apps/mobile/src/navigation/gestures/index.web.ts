export * from './onDemand';
export { PointerSwipe as Swipe } from './PointerSwipe';
