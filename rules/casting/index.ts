export { autoAssignCast } from './autoAssign';
export { updateCastingHistory } from './history';
export {
  findFirstLineIndex,
  findLastLineIndex,
  findNextLineIndex,
  findPreviousLineIndex,
  isPerformedLine,
  listCoveredLineIndexes,
  listPerformedLineIndexes,
  resolveLineIndex,
} from './navigation';
export { buildReadingPlan, listUnassignedRoleIds } from './plan';
export { recastFromLine } from './recast';
export { DEFAULT_CASTING_OPTIONS, findLineNote, getChapterScript, listRoleParts, needsPassageDecision } from './script';
export { computeReaderShares, getLineReaderIds, measureFairness } from './shares';
