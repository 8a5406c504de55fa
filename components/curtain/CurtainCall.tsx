import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { returnHome } from '../../hooks/navigation';
import { useLayout } from '../../hooks/useLayout';
import { clampValue } from '../../rules/numbers';
import type { CurtainSummary } from '../../types/reading';
import { PreviousLineButton } from '../stage/StageButtons';
import { Button } from '../ui/Button';
import { Entrance } from '../ui/motion';
import { CurtainDetails } from './CurtainDetails';
import { CurtainHeadline } from './CurtainHeadline';

const VALANCE_CLEARANCE = 68;

function CurtainActions(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <PreviousLineButton />
      <Button size="large" label={t('screens.home')} onPress={returnHome} style={styles.fill} />
    </View>
  );
}

/** The full summary on the device, in front of the closed curtain. */
export function CurtainCall({ summary }: { summary: CurtainSummary }): ReactElement {
  const { isTablet, width, height, isTwoPane, isShort, textScale, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const headlineScale = isTablet ? 1.6 : clampValue(textScale, 1, 1.3);
  const headline = <CurtainHeadline streak={summary.streak} scale={headlineScale} />;

  if (!isTwoPane && !isLandscape) {
    return (
      <View testID="curtain" style={[styles.fill, { paddingTop: insets.top }]}>
        <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.grow}>
          <View style={[styles.phoneHeadline, { paddingTop: Math.max(spacing.lg, VALANCE_CLEARANCE - insets.top) }]}>
            {headline}
          </View>
          <Entrance style={styles.phoneSheet}>
            <CurtainDetails summary={summary} />
          </Entrance>
        </ScrollView>
        <View style={[styles.phoneFooter, { paddingBottom: insets.bottom }]}>
          <CurtainActions />
        </View>
      </View>
    );
  }
  return (
    <SafeAreaView testID="curtain" style={[styles.panes, isLandscape && styles.row, isShort && styles.shortPanes]}>
      <View style={isLandscape ? styles.fill : styles.stretch}>{headline}</View>
      <Entrance style={[styles.card, isLandscape && styles.sideCard]}>
        <ScrollView tabIndex={0} contentContainerStyle={{ padding: gutter }}>
          <CurtainDetails summary={summary} />
        </ScrollView>
        <CurtainActions />
      </Entrance>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  stretch: { alignSelf: 'stretch', paddingTop: spacing.xl },
  row: { flexDirection: 'row' },
  panes: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
    paddingTop: VALANCE_CLEARANCE + spacing.xxl,
  },
  shortPanes: { padding: spacing.md, paddingTop: spacing.md },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.narrowContentWidth,
    maxHeight: '100%',
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  sideCard: { width: '56%' },
  phoneHeadline: { paddingBottom: spacing.xl },
  phoneSheet: {
    flexGrow: 1,
    padding: spacing.lg,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.page,
  },
  phoneFooter: { backgroundColor: colors.page },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
