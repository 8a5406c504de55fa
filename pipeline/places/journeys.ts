import path from 'node:path';
import { Type } from '@sinclair/typebox';
import type { Journey, Place } from '../../types/pack';
import { readYamlFile } from '../content/readYamlFile';
import { projectToPackPosition } from '../map/projection';
import { CONTENT_DIRECTORY } from '../paths';

const JourneysFileSchema = Type.Record(
  Type.String(),
  Type.Object(
    {
      title: Type.String(),
      bookId: Type.String(),
      route: Type.Array(Type.Union([Type.String(), Type.Tuple([Type.Number(), Type.Number()])])),
    },
    { additionalProperties: false },
  ),
);

const JOURNEYS_PATH = path.join(CONTENT_DIRECTORY, 'journeys.yaml');

/** Returns the book's journeys, without any that has a stop outside `bookPlaces`, which the book could not complete. */
export function compileJourneys(bookId: string, bookPlaces: readonly Place[]): Journey[] {
  return Object.entries(readYamlFile(JOURNEYS_PATH, JourneysFileSchema))
    .filter(([, fields]) => fields.bookId === bookId)
    .map(([id, { title, route }]) => {
      const journey: Required<Journey> = { id, title, stopIds: [], waypoints: [] };
      for (const step of route) {
        if (typeof step === 'string') journey.stopIds.push(step);
        else journey.waypoints.push({ stopIndex: journey.stopIds.length, ...projectToPackPosition(step) });
      }
      return journey;
    })
    .filter(({ stopIds }) => stopIds.every((stopId) => bookPlaces.some((place) => place.id === stopId)));
}
