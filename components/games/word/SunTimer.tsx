import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { gameColors } from '../../../constants/gameTheme';
import { colors } from '../../../constants/theme';
import { getRemainingSeconds, ROUND_DURATION_MS } from '../../../rules/games/word';
import type { WordRound } from '../../../types/games';
import { AppText } from '../../ui/AppText';
import { drawStar } from '../art/shapes';

/** The sun crosses the sky as the round's time runs out. */
export function SunTimer({ round, scale }: { round: WordRound; scale: number }): ReactElement {
  const { t } = useTranslation('games');
  const seconds = getRemainingSeconds(round);
  const angle = (Math.PI * round.remainingMs) / ROUND_DURATION_MS;
  const [sunX, sunY] = [90 + 70 * Math.cos(angle), 70 - 50 * Math.sin(angle)];
  return (
    <View accessible role="timer" aria-label={t('word.secondsLeft', { count: seconds })} style={styles.timer}>
      <Svg width={180 * scale} height={90 * scale} viewBox="0 0 180 90" aria-hidden>
        <Path
          d="M20 70A70 50 0 0 1 160 70"
          fill="none"
          stroke={gameColors.clay}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
        <Path d={drawStar(sunX, sunY, 19, { pointCount: 12, innerRatio: 0.68 })} fill={gameColors.sunset} />
        <Circle cx={sunX} cy={sunY} r={11} fill={gameColors.clay} />
      </Svg>
      <AppText variant="display" color={colors.nightText} fixedScale={scale} style={styles.seconds}>
        {seconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ timer: { alignItems: 'center' }, seconds: { position: 'absolute', bottom: '6%' } });
