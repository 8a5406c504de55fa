export { listAssignedReaders } from './allocateLines';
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
export { estimateShareFractions, getChapterRoleName, listUpcomingNotes, summarizeEchoes } from './preview';
export { listIds, listPrimaryReaders } from './readers';
export { recastFromLine } from './recast';
export {
  DEFAULT_CASTING_OPTIONS,
  findLineNote,
  getChapterScript,
  listPassageReaders,
  listRoleParts,
  needsPassageDecision,
} from './script';
export { computeReaderShares, getLineReaderIds, measureFairness } from './shares';
