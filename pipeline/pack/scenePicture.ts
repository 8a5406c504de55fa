import { composePicture } from '../art/composePicture';
import type { CompiledScene } from '../chapter/scenes';
import { ContentError } from '../content/contentError';

/** Composes a scene's picture, naming the scene's verse if its source is invalid. */
export function composeScenePicture(scene: CompiledScene): ReturnType<typeof composePicture> {
  try {
    return composePicture(scene.picture, scene.id);
  } catch (error) {
    throw new ContentError(scene.verseRef, (error as Error).message);
  }
}
