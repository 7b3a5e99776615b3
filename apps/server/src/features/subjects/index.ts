export { dropFromAudiences } from './audiences';
export type { NeedRows, ViewerToday } from './needs';
export type { Search, SearchedText, Searcher, SearchFields } from './search';
export { subjectOf, type Identified, type Subject } from './subject';
export { titleOf } from './titles';
