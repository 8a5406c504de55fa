import { applyTransform, createSvgDocument } from '../svg';
import { DEUTERONOMY_TREASURES } from './deuteronomy';
import { EXODUS_TREASURES } from './exodus';
import { GENESIS_BEGINNINGS_TREASURES } from './genesisBeginnings';
import { GENESIS_PATRIARCHS_TREASURES } from './genesisPatriarchs';
import { JOSHUA_TREASURES } from './joshua';
import { JUDGES_TREASURES } from './judges';
import { LEVITICUS_TREASURES } from './leviticus';
import { NUMBERS_TREASURES } from './numbers';
import { RUTH_TREASURES } from './ruth';
import { TOBIT_TREASURES } from './tobit';

const DOCUMENT_SIZE = 512;
const DRAWING_SIZE = 480;

const DRAWINGS_BY_ID = new Map(
  [
    GENESIS_BEGINNINGS_TREASURES,
    GENESIS_PATRIARCHS_TREASURES,
    EXODUS_TREASURES,
    LEVITICUS_TREASURES,
    NUMBERS_TREASURES,
    DEUTERONOMY_TREASURES,
    JOSHUA_TREASURES,
    JUDGES_TREASURES,
    RUTH_TREASURES,
    TOBIT_TREASURES,
  ].flatMap((table) => Object.entries(table)),
);

export const TREASURE_IDS: readonly string[] = [...DRAWINGS_BY_ID.keys()];

/** Returns a square SVG document with a transparent background. Throws when `id` has no drawing. */
export function drawTreasure(id: string): string {
  const drawing = DRAWINGS_BY_ID.get(id);
  if (!drawing) throw new Error(`No drawing for treasure id "${id}".`);
  const scale = DRAWING_SIZE / drawing.size;
  const [x, y] = drawing.center.map((coordinate) => DOCUMENT_SIZE / 2 - coordinate * scale);
  return createSvgDocument(DOCUMENT_SIZE, DOCUMENT_SIZE, applyTransform({ x, y, scale }, drawing.draw()));
}
