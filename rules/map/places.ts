import type { CatalogItem } from '../../types/library';
import { PLACE_FEATURES, type PlaceFeature, type Position } from '../../types/map';
import type { Place } from '../../types/pack';
import type { Unlock } from '../../types/records';
import { toMapPosition } from './tiles';

export interface MapPlace extends CatalogItem<Place> {
  /** In map units. */
  position: Position;
  /** Absent while the place is locked. */
  unlock?: Unlock;
}

export function createMapPlaces(places: readonly CatalogItem<Place>[], unlocks: readonly Unlock[]): MapPlace[] {
  const unlocksById = new Map(unlocks.map((unlock) => [unlock.itemId, unlock]));
  return places.map((place) => ({ ...place, position: toMapPosition(place), unlock: unlocksById.get(place.id) }));
}

export const getPlaceFeature = ({ feature, kind }: Place): PlaceFeature =>
  PLACE_FEATURES.find((knownFeature) => knownFeature === feature) ?? (kind === 'city' ? 'town' : 'land');

export const countFoundPlaces = (places: readonly MapPlace[]): number => places.filter((place) => place.unlock).length;
