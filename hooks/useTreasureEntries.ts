import { useActiveFamily } from '../providers/FamilyContext';
import { createTreasureEntries, type TreasureEntry } from '../rules/treasureCollection';
import { useServiceQuery, type QueryResult } from './useServiceQuery';

export function useTreasureEntries(): QueryResult<TreasureEntry[]> {
  const familyId = useActiveFamily().family.id;
  return useServiceQuery({
    key: [familyId],
    topics: ['content', 'unlocks', 'family'],
    load: async ({ collection, members }) => {
      const [{ treasures }, unlocks, allMembers] = await Promise.all([
        collection.loadCatalog(),
        collection.listUnlocks(familyId),
        members.listMembers(familyId, { includeArchived: true }),
      ]);
      return createTreasureEntries(treasures, unlocks, allMembers);
    },
  });
}
