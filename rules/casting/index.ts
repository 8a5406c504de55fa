export { listAssignedReaders } from './allocateLines';
export { autoAssignCast } from './autoAssign';
export { findNarratorId } from './dialogue';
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
export { filterCastReaders, listIds, listPrimaryReaders } from './readers';
export { recastFromLine } from './recast';
export {
  DEFAULT_CASTING_OPTIONS,
  findLineNote,
  getChapterScript,
  listLineRoleIds,
  listPassageReaders,
  listRoleParts,
  needsPassageDecision,
} from './script';
export { computeReaderShares, getLineReaderIds, measureFairness } from './shares';
