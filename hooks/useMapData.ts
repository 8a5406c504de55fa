import { useActiveFamily } from '../providers/FamilyContext';
import { createMapJourneys, type MapJourney } from '../rules/map/journeys';
import { createMapPlaces, type MapPlace } from '../rules/map/places';
import type { Member } from '../types/records';
import { useServiceQuery, type QueryResult } from './useServiceQuery';

export interface MapData {
  places: MapPlace[];
  journeys: MapJourney[];
  /** Includes former members. */
  members: Member[];
  latestPlaceId?: string;
}

export function useMapData(): QueryResult<MapData> {
  const familyId = useActiveFamily().family.id;
  return useServiceQuery({
    key: ['map', familyId],
    topics: ['content', 'unlocks', 'family'],
    load: async (services) => {
      const [catalog, unlocks, members] = await Promise.all([
        services.collection.loadCatalog(),
        services.collection.listUnlocks(familyId),
        services.members.listMembers(familyId, { includeArchived: true }),
      ]);
      const placeUnlocks = unlocks.filter((unlock) => unlock.itemType === 'place');
      const places = createMapPlaces(catalog.places, placeUnlocks);
      return {
        places,
        journeys: createMapJourneys(catalog.journeys, places),
        members,
        latestPlaceId: placeUnlocks.at(-1)?.itemId,
      };
    },
  });
}
