import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import { selectPaintedSceneIndex, useLiveReading } from '../../providers/liveReadingStore';
import { useServices } from '../../providers/ServicesContext';
import type { ChapterScene } from '../../types/library';
import { FocusedImage } from '../ui/SceneImage';

interface SceneLayerProps {
  bookId: string;
  scene: ChapterScene;
  sceneIndex: number;
  currentIndex: number;
  shownIndex: number;
  onReady: (sceneIndex: number) => void;
}

function SceneLayer({ bookId, scene, sceneIndex, currentIndex, shownIndex, onReady }: SceneLayerProps): ReactElement {
  const { content } = useServices();
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    if (isLoaded && sceneIndex === currentIndex) onReady(sceneIndex);
  }, [currentIndex, isLoaded, onReady, sceneIndex]);

  return (
    <Animated.View
      style={[styles.fill, !isMotionReduced && motion.fade, { opacity: sceneIndex <= shownIndex ? 1 : 0 }]}
    >
      <FocusedImage
        source={content.getPicture(bookId, scene.id)}
        focus={scene.focus}
        alt={sceneIndex === shownIndex ? scene.alt : undefined}
        onLoad={() => setIsLoaded(true)}
        style={styles.fill}
      />
    </Animated.View>
  );
}

/**
 * Fills its parent with the current scene. The scenes are stacked in order, and those next to the shown one stay
 * loaded: moving forward fades the next one in, and moving back fades the shown one out, so no frame is blank.
 */
export const ScenePicture = memo(function ScenePicture({ hasDrift }: { hasDrift?: boolean }): ReactElement {
  const { chapter, scenes } = useLiveReading((state) => state.script);
  const currentIndex = useLiveReading(selectPaintedSceneIndex);
  const isMotionReduced = useReducedMotion();
  const [shownIndex, setShownIndex] = useState(currentIndex);

  return (
    <View testID="scene-picture" style={[styles.fill, styles.frame]}>
      <Animated.View style={[styles.fill, hasDrift && !isMotionReduced && motion.drift]}>
        {scenes.length === 0 && <FocusedImage source={null} style={styles.fill} />}
        {scenes.map(
          (scene, sceneIndex) =>
            (Math.abs(sceneIndex - shownIndex) <= 1 || sceneIndex === currentIndex) && (
              <SceneLayer
                key={scene.firstLineIndex}
                bookId={chapter.bookId}
                scene={scene}
                sceneIndex={sceneIndex}
                currentIndex={currentIndex}
                shownIndex={shownIndex}
                onReady={setShownIndex}
              />
            ),
        )}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  frame: { overflow: 'hidden', backgroundColor: colors.lapis, pointerEvents: 'none' },
});

const motion = css.create({
  fade: { transitionProperty: 'opacity', transitionDuration: '700ms', transitionTimingFunction: 'ease-in-out' },
  drift: {
    animationName: css.keyframes({ from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.07 }] } }),
    animationDuration: '24s',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
