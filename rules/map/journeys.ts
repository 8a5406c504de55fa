import type { CatalogItem } from '../../types/library';
import type { Position } from '../../types/map';
import type { Journey } from '../../types/pack';
import type { MapPlace } from './places';
import { toMapPosition } from './tiles';

export interface MapJourney extends CatalogItem<Journey> {
  /** The journey's index in the catalog, which selects its color. */
  index: number;
  /** Each stop once. */
  stops: MapPlace[];
  /** The points of each leg whose two stops are found, in map units and travel order. */
  foundLegs: Position[][];
}

export function createMapJourneys(
  journeys: readonly CatalogItem<Journey>[],
  places: readonly MapPlace[],
): MapJourney[] {
  const placesById = new Map(places.map((place) => [place.id, place]));
  return journeys.map((journey, index) => {
    const stops = journey.stopIds.map((stopId) => placesById.get(stopId));
    const foundLegs = stops.flatMap((end, stopIndex) => {
      const start = stops[stopIndex - 1];
      if (!start?.unlock || !end?.unlock) return [];
      const waypoints = (journey.waypoints ?? []).filter((waypoint) => waypoint.stopIndex === stopIndex);
      return [[start.position, ...waypoints.map(toMapPosition), end.position]];
    });
    return { ...journey, index, stops: [...new Set(stops)].filter((stop) => stop !== undefined), foundLegs };
  });
}
