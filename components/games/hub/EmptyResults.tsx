import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Trophy } from '../art/parts';
import { drawStar } from '../art/shapes';

const BURST_PATH = drawStar(64, 64, 64, { pointCount: 16, innerRatio: 0.82 });

export function EmptyResults(): ReactElement {
  const { t } = useTranslation('games');
  return (
    <Card style={styles.card}>
      <Svg width={128} height={128} aria-hidden>
        <Path d={BURST_PATH} fill={colors.lapis} />
        <Trophy x={64} y={102} scale={0.72} />
      </Svg>
      <AppText variant="heading" align="center">
        {t('hub.noResults')}
      </AppText>
      <AppText variant="caption" align="center">
        {t('hub.noResultsMessage')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl } });
