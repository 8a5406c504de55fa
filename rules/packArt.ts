import type { PictureVariant } from '../types/library';
import type { Pack, Scene } from '../types/pack';

/** The file name of a picture, without `.webp`. */
export function getArtName(artId: string, variant: PictureVariant): string {
  return variant === 'full' ? artId : `${artId}-${variant}`;
}

export function getArtPath(artName: string): string {
  return `art/${artName}.webp`;
}

export function findCoverScene(pack: Pack): Scene | null {
  return pack.scenes.find((scene) => scene.id === pack.coverId) ?? pack.scenes[0] ?? null;
}

function listVariantNames(pack: Pack, artId: string, variant: PictureVariant): string[] {
  return pack.hasArtVariants ? [artId, getArtName(artId, variant)] : [artId];
}

/** The pictures that are kept when the book is deleted: its cover, treasures and map drawings. */
export function listCollectionArtNames(pack: Pack): string[] {
  const cover = findCoverScene(pack);
  const names = [
    ...(cover ? listVariantNames(pack, cover.id, 'small') : []),
    ...pack.treasures.flatMap((treasure) => listVariantNames(pack, treasure.imageId, 'silhouette')),
    ...pack.places.flatMap((place) => place.artId ?? []),
  ];
  return [...new Set(names)];
}

/** Every picture that the pack's archive must hold. */
export function listRequiredArtNames(pack: Pack): string[] {
  const sceneNames = pack.scenes.flatMap((scene) => listVariantNames(pack, scene.id, 'small'));
  return [...new Set([...sceneNames, ...listCollectionArtNames(pack)])];
}
