export { Swipe as MonthSwipe } from './Swipe';
