import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { applyAlpha, colors, radii, spacing } from '../../../constants/theme';
import { isStoryComplete } from '../../../rules/games/story';
import type { StoryCard, StoryRound } from '../../../types/games';
import { AppText } from '../../ui/AppText';
import { IconBadge } from '../../ui/IconBadge';
import { SceneImage } from '../../ui/SceneImage';
import { Touchable } from '../../ui/Touchable';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

interface SceneCardProps {
  round: StoryRound;
  card: StoryCard;
  scale: number;
}

export function SceneCard({ round, card: { scene, storyIndex }, scale }: SceneCardProps): ReactElement {
  const isPlaced = storyIndex < round.placedCount;
  const isComplete = isStoryComplete(round);
  const badgeSize = 36 * scale;
  return (
    <View style={[styles.card, isPlaced && styles.placedCard]}>
      <SceneImage bookId={round.bookId} scene={scene} style={styles.picture} />
      {isComplete && (
        <AppText variant="label" align="center" numberOfLines={2} fixedScale={0.9 * scale} style={styles.title}>
          {scene.title}
        </AppText>
      )}
      {isPlaced && !isComplete && <View style={[styles.overlay, styles.placedOverlay]} />}
      {isPlaced && (
        <View style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
          <AppText variant="title" color={colors.night} fixedScale={scale}>
            {storyIndex + 1}
          </AppText>
        </View>
      )}
      {round.rejectedIndexes.includes(storyIndex) && (
        <View style={styles.overlay}>
          <IconBadge icon="hand-left" size={badgeSize * 1.4} />
        </View>
      )}
    </View>
  );
}

export function SceneButton({ onPress, ...cardProps }: SceneCardProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation('games');
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  const { placedCount } = cardProps.round;
  const {
    storyIndex,
    scene: { title, alt },
  } = cardProps.card;
  const isPlaced = storyIndex < placedCount;

  function handlePress(): void {
    // A placed card is not `disabled`, because that would drop the keyboard focus.
    if (isPlaced) return;
    if (storyIndex !== placedCount) {
      shakeOffset.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 60 }))));
    }
    onPress();
  }

  return (
    <Animated.View style={[styles.fill, shakeStyle]}>
      <Touchable
        testID="story-card"
        aria-label={
          isPlaced ? t('story.placedCard', { number: storyIndex + 1, title }) : t('story.card', { title, alt })
        }
        allowRepeat
        onPress={handlePress}
        style={styles.fill}
      >
        <SceneCard {...cardProps} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: {
    flex: 1,
    padding: spacing.xs,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.scriptPage,
  },
  placedCard: { backgroundColor: colors.gold },
  picture: { flex: 1, borderRadius: radii.md - spacing.xs },
  title: { paddingTop: spacing.xs },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  placedOverlay: { backgroundColor: applyAlpha(colors.gold, 0.25) },
  badge: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomRightRadius: radii.md,
    backgroundColor: colors.gold,
  },
});
