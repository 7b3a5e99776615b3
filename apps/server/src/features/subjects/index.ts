export { dropFromAudiences } from './audiences';
export { subjectOf, type Identified, type Subject } from './subject';
export { titleOf } from './titles';
