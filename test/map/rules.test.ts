import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listBooks } from '../../pipeline/content/books';
import { compilePlace } from '../../pipeline/places/assignPlaces';
import { readPlaceEntries } from '../../pipeline/places/placeEntries';
import { frameTarget, limitCameraScale, panCamera, toMapBounds, toMapUnits, zoomCamera } from '../../rules/map/camera';
import { containsBounds, getEnclosingBounds, hasOverlap } from '../../rules/map/geometry';
import { createMapJourneys } from '../../rules/map/journeys';
import { getZoomStepIndex, layoutMarkers, ZOOM_STEPS } from '../../rules/map/markers';
import { createMapPlaces, getPlaceFeature } from '../../rules/map/places';
import { listTiles, selectTileLevels, TILE_LEVELS } from '../../rules/map/tiles';

const AREA = { left: 0, top: 0, right: 1180, bottom: 760 };
const books = listBooks();
const catalogPlaces = readPlaceEntries().map((entry) => ({ ...compilePlace(entry, books), bookIds: ['GEN'] }));
const allIds = catalogPlaces.map((place) => place.id);
const createPlaces = (foundIds) =>
  createMapPlaces(
    catalogPlaces,
    foundIds.map((itemId) => ({ itemId })),
  );
const layoutAtScale = (foundIds, scale, options = {}) =>
  layoutMarkers(createPlaces(foundIds), { stepIndex: getZoomStepIndex(scale), labelScale: 1, ...options });
const createCamera = (x, y, scale) => ({ x: 590 - x * scale, y: 380 - y * scale, scale });

describe('markers', () => {
  const scales = fc.integer({ min: -30, max: 30 }).map((exponent) => 2 ** (exponent / 10));
  const foundIdLists = fc.oneof(fc.constant(allIds), fc.subarray(allIds));
  const assertForEveryLayout = (assertLayout) =>
    fc.assert(
      fc.property(foundIdLists, scales, fc.constantFrom(1, 1.4), (foundIds, scale, labelScale) =>
        assertLayout(layoutAtScale(foundIds, scale, { labelScale }), scale),
      ),
      { seed: 7, numRuns: 40 },
    );

  test('labels never overlap, also between two zoom steps', () => {
    assertForEveryLayout((markers, scale) => {
      const boxes = markers
        .filter((marker) => marker.label)
        .map(({ place: { position }, label: { box } }) => ({
          left: position.x * scale + box.left,
          right: position.x * scale + box.right,
          top: position.y * scale + box.top,
          bottom: position.y * scale + box.bottom,
        }));
      expect(boxes.filter((box) => boxes.some((other) => other !== box && hasOverlap(box, other)))).toEqual([]);
    });
  });

  test('every place is a pin or is counted in one cluster', () => {
    assertForEveryLayout((markers) => {
      expect(markers.reduce((sum, marker) => sum + 1 + marker.clusteredCount, 0)).toBe(allIds.length);
    });
  });

  test('the closest zoom opens every cluster', () => {
    expect(layoutAtScale(allIds, 8)).toHaveLength(allIds.length);
  });

  test('a chief place among close neighbors shows its drawing at the closest zoom', () => {
    expect(layoutAtScale(allIds, 8).find((marker) => marker.place.id === 'bethel').hasDrawing).toBe(true);
  });

  test('a locked place shows neither its name nor its drawing', () => {
    expect(layoutAtScale([], 8).filter((marker) => marker.label || marker.hasDrawing)).toEqual([]);
  });

  test('the featured place keeps its label on a crowded map', () => {
    const markers = layoutAtScale(allIds, 0.2, { featuredPlaceId: 'nephtoah' });
    expect(markers.find((marker) => marker.place.id === 'nephtoah').label).toBeDefined();
  });

  test('a feature from a later pack falls back to the place’s kind', () => {
    expect(getPlaceFeature({ kind: 'region', feature: 'island' })).toBe('land');
  });
});

describe('camera', () => {
  test('zooming keeps the map position under the focus', () => {
    const camera = createCamera(800, 1000, 1);
    const focus = { x: 300, y: 200 };
    expect(toMapUnits(focus, zoomCamera(camera, 2, focus, AREA))).toEqual(toMapUnits(focus, camera));
  });

  test('panning stops at the edge of the map', () => {
    expect(panCamera(createCamera(800, 1000, 1), { x: 9000, y: -9000 }, AREA)).toEqual({ x: 0, y: -1040, scale: 1 });
  });

  test('zooming in on Canaan stops at the deepest tiles', () => {
    expect(zoomCamera(createCamera(800, 1000, 6), 4, { x: 0, y: 0 }, AREA).scale).toBe(8);
  });

  test('a close view that has left Canaan zooms out to the tiles there', () => {
    expect(limitCameraScale(createCamera(1700, 900, 8), AREA).scale).toBe(1.7);
  });

  test('zooming out to a level’s limit lands on it exactly, where its clusters open', () => {
    const scales = Array.from(
      { length: 60 },
      (_, index) => limitCameraScale(createCamera(1700, 900, 2 + index / 10), AREA).scale,
    );
    expect(new Set(scales)).toEqual(new Set([1.7]));
  });

  test('framing shows the whole target', () => {
    const bounds = getEnclosingBounds(createPlaces([]).map((place) => place.position));
    const camera = frameTarget({ bounds, minScale: 0, maxScale: 8 }, AREA);
    expect(containsBounds(toMapBounds(AREA, camera), bounds)).toBe(true);
  });
});

describe('tiles', () => {
  test('every level begins and ends on a zoom step', () => {
    expect(ZOOM_STEPS).toEqual(
      expect.arrayContaining(TILE_LEVELS.slice(1).flatMap((level) => [level.minScale, level.maxScale])),
    );
  });

  test.each(ZOOM_STEPS)('a phone at scale %d shows at most 24 tiles', (scale) => {
    const bounds = toMapBounds({ left: 395, top: 0, right: 785, bottom: 760 }, createCamera(800, 1000, scale));
    expect(selectTileLevels(scale).flatMap((level) => listTiles(level, bounds)).length).toBeLessThanOrEqual(24);
  });
});

test('a journey has only the legs whose two stops are found', () => {
  const journey = {
    id: 'test',
    stopIds: ['ur', 'haran', 'shechem', 'bethel'],
    waypoints: [{ stopIndex: 1, x: 0.5, y: 0.5 }],
  };
  const places = createPlaces(['ur', 'haran', 'bethel']);
  const getPlacePosition = (id) => places.find((place) => place.id === id).position;
  expect(createMapJourneys([journey], places)[0].foundLegs).toEqual([
    [getPlacePosition('ur'), { x: 1200, y: 900 }, getPlacePosition('haran')],
  ]);
});
