import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, gradients } from '../../constants/theme';
import { useSubscribedQuery } from '../../hooks/useServiceQuery';
import { IlluminatedFrame } from '../stage/IlluminatedFrame';
import { FocusedImage } from '../ui/SceneImage';
import { useTvMetrics } from './TvSurface';
import { TvText } from './TvText';

/** What the external display shows outside a reading or a game. */
export function IdleCard(): ReactElement {
  const { t } = useTranslation(['tv', 'common']);
  const { scale, frameThickness, paddingHorizontal } = useTvMetrics();
  const { data: family } = useSubscribedQuery({
    key: [],
    topics: ['family'],
    load: ({ families }) => families.getActiveFamily(),
  });
  return (
    <IlluminatedFrame thickness={frameThickness} backgroundColor={colors.night}>
      <View style={styles.panes}>
        <LinearGradient colors={gradients.night} style={[styles.pane, { paddingHorizontal, gap: 24 * scale }]}>
          <TvText variant="overline" fontSize={30} color={colors.gold} style={{ letterSpacing: 4 * scale }}>
            {t('common:appName')}
          </TvText>
          <TvText variant="display" fontSize={84} role="heading">
            {family?.name ?? t('idle.welcome')}
          </TvText>
          <TvText variant="scripture" fontSize={38} color={colors.nightSecondaryText}>
            {t('idle.message')}
          </TvText>
        </LinearGradient>
        <FocusedImage source={null} style={styles.pane} />
      </View>
    </IlluminatedFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { width: '50%', justifyContent: 'center' },
});
