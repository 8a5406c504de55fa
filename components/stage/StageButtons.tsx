import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { returnHome } from '../../hooks/navigation';
import { useLiveActions, useLiveReading } from '../../providers/liveReadingStore';
import { IconButton } from '../ui/IconButton';
import { useOpenOverlay } from './overlayContext';

interface StageButtonProps {
  variant?: 'outlined' | 'night';
  size?: number;
}

export function ExitButton(props: StageButtonProps): ReactElement {
  const { t } = useTranslation('stage');
  return <IconButton icon="close" label={t('exit')} onPress={returnHome} {...props} />;
}

export function MenuButton(props: StageButtonProps): ReactElement {
  const { t } = useTranslation('stage');
  const openOverlay = useOpenOverlay();
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('menu.title')}
      onPress={() => openOverlay({ kind: 'menu' })}
      {...props}
    />
  );
}

export function TvModeButton(): ReactElement {
  const { t } = useTranslation('tv');
  const isTvMode = useLiveReading((state) => state.isTvMode);
  const { setTvMode } = useLiveActions();
  return (
    <IconButton
      icon={isTvMode ? 'tv' : 'tv-outline'}
      variant={isTvMode ? 'filled' : 'outlined'}
      label={t('mode')}
      aria-pressed={isTvMode}
      accessibilityState={{ selected: isTvMode }}
      allowRepeat
      onPress={() => setTvMode(!isTvMode)}
    />
  );
}

export function PreviousLineButton(props: StageButtonProps): ReactElement {
  const { t } = useTranslation();
  const isFirstLine = useLiveReading(({ position, isCurtainClosed }) => position === 0 && !isCurtainClosed);
  const { moveBackward } = useLiveActions();
  return (
    <IconButton
      icon="chevron-back"
      label={t('back')}
      disabled={isFirstLine}
      allowRepeat
      onPress={moveBackward}
      {...props}
    />
  );
}
