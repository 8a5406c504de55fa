import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLayout } from '../../hooks/useLayout';
import type { Game } from '../../types/games';
import { TvHelpSheet } from '../tv/TvHelpSheet';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { GameButton } from './GameButton';
import { GameFrame, type GameFrameProps } from './GameFrame';

interface PlayFrameProps extends Omit<GameFrameProps, 'gameType' | 'headerControls'> {
  game: Game;
  onEnd: () => Promise<void>;
  /** Set while a timer runs. Pause then replaces the TV button, and the back button and the dialog pause too. */
  onPause?: () => void;
}

/** The frame of a game in progress, from which the host can end it early. */
export function PlayFrame({ game, onEnd, onPause, ...frameProps }: PlayFrameProps): ReactElement {
  const { t } = useTranslation(['games', 'tv']);
  const { isLargeText } = useLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isTvHelpOpen, setIsTvHelpOpen] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  const hasRounds = game.gameType !== 'jeopardy' && game.rounds.length > 1;
  useHardwareBack(onPause);

  function openDialog(): void {
    onPause?.();
    setIsConfirming(true);
  }

  return (
    <>
      <GameFrame
        gameType={game.gameType}
        subtitle={hasRounds ? t('play.round', { number: game.roundIndex + 1, total: game.rounds.length }) : undefined}
        {...frameProps}
        headerControls={
          <>
            {onPause ? (
              <IconButton variant="night" icon="pause" label={t('word.pause')} onPress={onPause} />
            ) : (
              <IconButton
                variant="night"
                icon="tv-outline"
                label={t('tv:help.title')}
                onPress={() => setIsTvHelpOpen(true)}
              />
            )}
            {isLargeText ? (
              <IconButton variant="night" icon="flag" label={t('play.endGame')} onPress={openDialog} />
            ) : (
              <GameButton
                tone="quiet"
                isCompact
                label={t('play.end')}
                aria-label={t('play.endGame')}
                onPress={openDialog}
              />
            )}
          </>
        }
      />
      <Dialog
        isOpen={isConfirming}
        title={t('play.endTitle')}
        message={t('play.endMessage')}
        onClose={closeDialog}
        actions={[
          { label: t('play.endConfirm'), onPress: onEnd },
          { label: t('play.keepPlaying'), variant: 'secondary', onPress: closeDialog },
        ]}
      />
      {isTvHelpOpen && <TvHelpSheet intro={t(`tvIntros.${game.gameType}`)} onClose={() => setIsTvHelpOpen(false)} />}
    </>
  );
}
