export {
  checkAvoidances,
  isAvoided,
  type AvoidanceDoubt,
  type AvoidanceMatch,
  type AvoidanceVerdict,
} from './checkAvoidances.ts';
export { describeTag, isKnownTag, suggestTags, type TagSuggestion } from './describeTag.ts';
export { addTags, splitTags } from './editTags.ts';
export { listingOf, type Listing } from './listing.ts';
export { findTag, matchTag, type Finding } from './matchTag.ts';
