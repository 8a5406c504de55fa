import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../constants/theme';
import type { GameType } from '../../types/records';
import { IlluminatedFrame } from '../stage/IlluminatedFrame';
import { useTvMetrics } from '../tv/TvSurface';
import { GameBackdrop } from './art/GameBackdrop';

export function GameTvFrame({ gameType, children }: PropsWithChildren<{ gameType: GameType }>): ReactElement {
  const { scale, frameThickness, paddingHorizontal, paddingVertical } = useTvMetrics();
  return (
    <IlluminatedFrame thickness={frameThickness} backgroundColor={colors.night}>
      <View style={{ flex: 1, gap: 16 * scale, paddingHorizontal, paddingVertical }}>
        <GameBackdrop gameType={gameType} />
        {children}
      </View>
    </IlluminatedFrame>
  );
}
