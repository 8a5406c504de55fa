import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { gameThemes } from '../../../constants/gameTheme';
import { colors } from '../../../constants/theme';
import type { GameType } from '../../../types/records';
import { drawSparkles } from './shapes';

const SPARKLES_PATH = drawSparkles(1200, 620, 48, 5);

/** The far and the near silhouette: a camp, pyramids, a walled town and hills. */
const HORIZON_PATHS: Record<GameType, [string, string]> = {
  jeopardy: [
    'M0 760H60Q120 720 150 660Q180 720 240 760H400Q440 735 460 695Q480 735 520 760H690Q735 730 760 680Q785 730 830 760H960Q1030 715 1060 650Q1090 715 1160 760H1200V900H0Z',
    'M0 800Q300 750 600 795T1200 780V900H0Z',
  ],
  word: [
    'M0 770H30L170 620L290 748L350 690L430 770H660L760 670L860 770H900L1050 600L1200 770V900H0Z',
    'M0 770Q250 830 560 785T1200 800V900H0Z',
  ],
  whoSaid: [
    'M0 740H60V680H85V700H110V680H135V740H200A55 55 0 0 1 310 740H420V700H445V718H470V700H495V750H680A45 45 0 0 1 770 750H860V710H950A60 60 0 0 1 1070 710H1100V660H1125V680H1150V660H1175V740H1200V900H0Z',
    'M0 815Q600 770 1200 815V900H0Z',
  ],
  storyOrder: [
    'M0 720Q180 620 400 730Q620 640 820 735Q1020 630 1200 700V900H0Z',
    'M0 820Q280 730 600 805T1200 770V900H0Z',
  ],
};

export const GameBackdrop = memo(function GameBackdrop({ gameType }: { gameType: GameType }): ReactElement {
  const { sky, ground } = gameThemes[gameType];
  const [farPath, nearPath] = HORIZON_PATHS[gameType];
  return (
    <LinearGradient aria-hidden colors={sky} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1200 900" preserveAspectRatio="xMidYMax slice">
        <Path d={SPARKLES_PATH} fill={colors.gold} opacity={0.22} />
        <Path d={farPath} fill={ground} opacity={0.4} />
        <Path d={nearPath} fill={ground} opacity={0.8} />
      </Svg>
    </LinearGradient>
  );
});
