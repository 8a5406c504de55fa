import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, radii, spacing } from '../../../constants/theme';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { MAX_STARS, scoreStoryRound, sortCards } from '../../../rules/games/story';
import type { StoryRound } from '../../../types/games';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Entrance } from '../../ui/motion';
import { SceneImage } from '../../ui/SceneImage';

const SLOT_SIZE = 52;
/** Five slots fit the sidebar of a phone in landscape. */
const SIDEBAR_SLOT_SCALE = 0.56;
const STAR_DELAY_MS = 220;

/** Numbered slots that fill from left to right, so that the task needs no words. */
export function StoryStrip({ round }: { round: StoryRound }): ReactElement {
  const { pieceScale, isShort } = useGameLayout();
  const scale = isShort ? SIDEBAR_SLOT_SCALE : pieceScale;
  const size = SLOT_SIZE * scale;
  return (
    <View aria-hidden style={styles.row}>
      {sortCards(round).map(({ key, scene, storyIndex }) => {
        const isNext = storyIndex === round.placedCount;
        return (
          <View key={key} style={[styles.slot, { width: size, height: size }, isNext && styles.nextSlot]}>
            {storyIndex < round.placedCount ? (
              <Entrance effect="zoom" style={StyleSheet.absoluteFill}>
                <SceneImage bookId={round.bookId} scene={scene} variant="small" style={StyleSheet.absoluteFill} />
              </Entrance>
            ) : (
              <AppText variant="title" color={isNext ? colors.night : colors.nightText} fixedScale={scale}>
                {storyIndex + 1}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

export function StarRating({ round, scale }: { round: StoryRound; scale: number }): ReactElement {
  const { t } = useTranslation('games');
  const starCount = scoreStoryRound(round);
  return (
    <View accessible role="img" aria-label={t('scores.stars', { count: starCount })} style={styles.row}>
      {Array.from({ length: MAX_STARS }, (_, index) => (
        <Entrance key={index} effect="zoom" delayMs={index * STAR_DELAY_MS}>
          <Icon
            name={index < starCount ? 'star' : 'star-outline'}
            size={(SLOT_SIZE - spacing.xs) * scale}
            color={colors.gold}
          />
        </Entrance>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm, marginTop: spacing.xs },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radii.sm,
    borderColor: applyAlpha(colors.nightText, 0.45),
  },
  nextSlot: { borderColor: colors.gold, backgroundColor: colors.gold },
});
