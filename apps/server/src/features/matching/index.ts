export { candidateFinder, type CandidateFinder, type Candidates } from './candidates';
export {
  areInParts,
  firstHolding,
  holds,
  matching,
  missingFrom,
  nearness,
  titlesOf,
  type Conditions,
} from './conditions';
