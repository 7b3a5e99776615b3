export { dropFromAudiences } from './audiences';
export type { Identified, Subject } from './subject';
export { titleOf } from './titles';
