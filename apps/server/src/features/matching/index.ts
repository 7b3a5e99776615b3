export { findCandidates, type Candidates } from './candidates';
export { firstHolding, holds, matching, nearness, withTexts } from './conditions';
