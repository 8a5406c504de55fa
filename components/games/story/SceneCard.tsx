import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { applyAlpha, colors, radii, spacing } from '../../../constants/theme';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { isStoryComplete } from '../../../rules/games/story';
import type { StoryCard, StoryRound } from '../../../types/games';
import type { Size } from '../../../types/stage';
import { AppText } from '../../ui/AppText';
import { IconBadge } from '../../ui/IconBadge';
import { Entrance } from '../../ui/motion';
import { SceneImage } from '../../ui/SceneImage';
import { Touchable } from '../../ui/Touchable';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

interface SceneCardProps {
  round: StoryRound;
  card: StoryCard;
  size: Size;
  onPress: () => void;
}

export function SceneCard({ round, card: { scene, storyIndex }, size, onPress }: SceneCardProps): ReactElement {
  const { t } = useTranslation('games');
  const { pieceScale } = useGameLayout();
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  const isPlaced = storyIndex < round.placedCount;
  const isComplete = isStoryComplete(round);
  const badgeSize = 36 * pieceScale;
  const { title, alt } = scene;

  function handlePress(): void {
    if (storyIndex !== round.placedCount) {
      shakeOffset.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 60 }))));
    }
    onPress();
  }

  return (
    <Animated.View style={shakeStyle}>
      <Touchable
        testID="story-card"
        aria-label={
          isPlaced ? t('story.placedCard', { number: storyIndex + 1, title }) : t('story.card', { title, alt })
        }
        disabled={isPlaced}
        allowRepeat
        onPress={handlePress}
        style={[styles.card, size, isPlaced && styles.placedCard]}
      >
        <SceneImage bookId={round.bookId} scene={scene} style={styles.picture} />
        {isComplete && (
          <AppText
            variant="label"
            align="center"
            numberOfLines={2}
            maxScale={1.2}
            style={[styles.title, { fontSize: 12 * pieceScale }]}
          >
            {title}
          </AppText>
        )}
        {isPlaced && !isComplete && <View style={[styles.overlay, styles.placedOverlay]} />}
        {isPlaced && (
          <Entrance effect="zoom" style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
            <AppText variant="title" color={colors.night} fixedScale={pieceScale}>
              {storyIndex + 1}
            </AppText>
          </Entrance>
        )}
        {round.rejectedIndexes.includes(storyIndex) && (
          <View style={styles.overlay}>
            <IconBadge icon="hand-left" size={badgeSize * 1.4} />
          </View>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, borderRadius: radii.md, overflow: 'hidden', backgroundColor: colors.scriptPage },
  placedCard: { backgroundColor: colors.gold },
  picture: { flex: 1, borderRadius: radii.sm - 2 },
  title: { paddingTop: spacing.xs },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  placedOverlay: { backgroundColor: applyAlpha(colors.gold, 0.45) },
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
