import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { ActionBar } from '../ui/ActionBar';
import { Screen } from '../ui/Screen';
import { TwoPane } from '../ui/TwoPane';

type CastingLayoutProps = Record<'hero' | 'cast' | 'options' | 'actions', ReactNode>;

/** A rotation remounts only `hero`. */
export function CastingLayout({ hero, cast, options, actions }: CastingLayoutProps): ReactElement {
  const { isWide, isTablet, isShort, isLargeText, gutter } = useLayout();
  return (
    <Screen isScrollable={false}>
      <View style={[styles.panes, { gap: gutter, paddingBottom: isTablet ? spacing.xl : spacing.md }]}>
        {isWide && (
          <View style={{ flex: isShort ? 0.72 : 1 }}>
            <ScrollView contentContainerStyle={styles.heroContent}>{hero}</ScrollView>
          </View>
        )}
        <View style={styles.castPane}>
          <ScrollView contentContainerStyle={[styles.castContent, isWide && styles.wideCastContent]}>
            {!isWide && hero}
            <TwoPane isStacked={isWide || isLargeText} startFraction={0.58} start={cast} end={options} />
          </ScrollView>
          <ActionBar>{actions}</ActionBar>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  heroContent: { flexGrow: 1 },
  castPane: { flex: 1 },
  castContent: { gap: spacing.lg, paddingBottom: spacing.lg },
  wideCastContent: { paddingTop: spacing.md },
});
