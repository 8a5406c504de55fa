import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { filterByBook } from '../rules/collectionCatalog';
import type { CameraTarget } from '../rules/map/camera';
import { getEnclosingBounds } from '../rules/map/geometry';
import type { MapJourney } from '../rules/map/journeys';
import type { Marker } from '../rules/map/markers';
import { type MapPlace } from '../rules/map/places';
import { getDeepestLevel } from '../rules/map/tiles';
import type { Position } from '../types/map';
import { ZOOM_FACTOR } from './useMapCamera';
import type { MapData } from './useMapData';

export interface MapSelection {
  bookId: string | null;
  journey?: MapJourney;
  place?: MapPlace;
  visiblePlaces: MapPlace[];
  visibleJourneys: MapJourney[];
  target: CameraTarget;
  selectBook: (bookId: string | null) => void;
  selectJourney: (journey: MapJourney) => void;
  selectPlace: (place: MapPlace | undefined) => void;
  pressMarker: (marker: Marker, currentScale: number) => void;
}

/** Egypt to the Euphrates, as far as the screen allows. */
const OPENING_TARGET: CameraTarget = {
  bounds: { left: 200, top: 500, right: 1300, bottom: 1500 },
  minScale: 0.56,
  maxScale: 0.8,
};
const LATEST_FIND_SCALE = 0.8;
const MAX_FRAMING_SCALE = 3.7;

const createPositionTarget = (position: Position, scale: number): CameraTarget => ({
  bounds: getEnclosingBounds([position]),
  minScale: scale,
  maxScale: scale,
});

const createPlacesTarget = (places: MapPlace[]): CameraTarget => ({
  bounds: getEnclosingBounds(places.map((place) => place.position)),
  minScale: 0,
  maxScale: MAX_FRAMING_SCALE,
});

const createLinkedPlaceTarget = ({ position }: MapPlace): CameraTarget =>
  createPositionTarget(position, Math.min(getDeepestLevel(position).maxScale * 0.7, MAX_FRAMING_SCALE));

const selectPlace = (place: MapPlace | undefined): void => router.setParams({ placeId: place?.id });

/** What the map shows and where its camera should go. The selected place is the route's `placeId`. */
export function useMapSelection(
  { places, journeys, latestPlaceId }: MapData,
  placeId: string | undefined,
): MapSelection {
  const [filter, setFilter] = useState<{ bookId: string | null; journeyId?: string }>({ bookId: null });
  const [target, setTarget] = useState(OPENING_TARGET);
  const [pressedPlaceId, setPressedPlaceId] = useState<string>();
  const [handledIds, setHandledIds] = useState<{ placeId?: string; latestPlaceId?: string }>({});

  const journey = journeys.find(({ id }) => id === filter.journeyId);
  const place = places.find(({ id }) => id === placeId);
  const visibleJourneys = useMemo(
    () => (journey ? [journey] : filterByBook(journeys, filter.bookId)),
    [journey, journeys, filter],
  );
  const visiblePlaces = useMemo(() => journey?.stops ?? filterByBook(places, filter.bookId), [journey, places, filter]);

  // A link to a place, or a new find, moves the camera and clears a filter that would hide the place.
  if (handledIds.placeId !== placeId || handledIds.latestPlaceId !== latestPlaceId) {
    const linkedPlace = handledIds.placeId !== placeId && pressedPlaceId !== placeId ? place : undefined;
    const hasNewFind = handledIds.latestPlaceId !== latestPlaceId && !place;
    const shownPlace = hasNewFind ? places.find(({ id }) => id === latestPlaceId) : linkedPlace;
    setHandledIds({ placeId, latestPlaceId });
    setPressedPlaceId(undefined);
    if (shownPlace)
      setTarget(
        linkedPlace
          ? createLinkedPlaceTarget(linkedPlace)
          : createPositionTarget(shownPlace.position, LATEST_FIND_SCALE),
      );
    if (shownPlace && !visiblePlaces.includes(shownPlace)) setFilter({ bookId: null });
  }

  const pressMarker = useCallback(({ place: pressedPlace, clusteredCount }: Marker, currentScale: number): void => {
    const isCluster = clusteredCount > 0;
    setTarget(createPositionTarget(pressedPlace.position, isCluster ? currentScale * ZOOM_FACTOR : currentScale));
    if (isCluster && !pressedPlace.unlock) return;
    setPressedPlaceId(pressedPlace.id);
    selectPlace(pressedPlace);
  }, []);

  return {
    bookId: filter.bookId,
    journey,
    place,
    visiblePlaces,
    visibleJourneys,
    target,
    selectPlace,
    pressMarker,
    selectBook: (bookId) => {
      setFilter({ bookId });
      setTarget(createPlacesTarget(filterByBook(places, bookId)));
      selectPlace(undefined);
    },
    selectJourney: ({ id, bookIds, stops }) => {
      setFilter({ bookId: bookIds[0], journeyId: id });
      setTarget(createPlacesTarget(stops));
      selectPlace(undefined);
    },
  };
}
