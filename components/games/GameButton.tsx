import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyAlpha, colors, spacing } from '../../constants/theme';
import { useGameLayout } from '../../hooks/useGameLayout';
import { advanceRound, isLastRound } from '../../rules/games/rounds';
import type { Game, QuizGame } from '../../types/games';
import { Button, type ButtonProps } from '../ui/Button';
import type { PlayViewProps } from './GameSession';

const TONES = {
  gold: { color: colors.night, backgroundColor: colors.gold },
  quiet: { color: colors.nightText, backgroundColor: applyAlpha(colors.nightText, 0.14) },
  right: { color: colors.onAccent, backgroundColor: colors.success },
  wrong: { color: colors.onAccent, backgroundColor: colors.danger },
};

interface GameButtonProps extends Omit<ButtonProps, 'variant' | 'color' | 'size' | 'style'> {
  tone?: keyof typeof TONES;
  /** Keeps the width of its label instead of sharing the row. */
  isCompact?: boolean;
}

/** A button for a game's dark background. */
export function GameButton({ tone = 'gold', isCompact, icon, ...buttonProps }: GameButtonProps): ReactElement {
  const { isShort, isLargeText } = useGameLayout();
  const { color, backgroundColor } = TONES[tone];
  return (
    <Button
      {...buttonProps}
      variant="secondary"
      size={isCompact || isShort || isLargeText ? 'regular' : 'large'}
      icon={isLargeText ? undefined : icon}
      color={color}
      style={[
        { borderWidth: 0, flexGrow: isCompact ? 0 : 1, flexShrink: 1 },
        isLargeText && { paddingHorizontal: spacing.md },
        !buttonProps.disabled && { backgroundColor },
      ]}
    />
  );
}

/** Starts the next round, or ends the game after the last one. */
export function NextRoundButton<State extends Exclude<Game, QuizGame>>({
  game,
  updateGame,
  endGame,
  label,
  autoFocus = true,
}: PlayViewProps<State> & { label?: string; autoFocus?: boolean }): ReactElement {
  const { t } = useTranslation('games');
  return isLastRound(game) ? (
    <GameButton autoFocus={autoFocus} icon="trophy" label={t('play.finish')} onPress={endGame} />
  ) : (
    <GameButton
      autoFocus={autoFocus}
      icon="arrow-forward"
      label={label ?? t('play.next')}
      onPress={() => updateGame(advanceRound)}
    />
  );
}
