import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { Screen } from '../ui/Screen';
import { TwoPane } from '../ui/TwoPane';

type CastingLayoutProps = Record<'hero' | 'cast' | 'options' | 'actions', ReactNode>;

/** A rotation remounts every slot, so a sheet that must stay open belongs outside this layout. */
export function CastingLayout({ hero, cast, options, actions }: CastingLayoutProps): ReactElement {
  const { isTwoPane, isShort, isLargeText, width, height } = useLayout();
  if (!isTwoPane || height > width) {
    return (
      <Screen footer={actions}>
        {hero}
        <TwoPane isStacked={isLargeText} startFraction={0.58} start={cast} end={options} />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <TwoPane
        style={[styles.fill, { paddingBottom: isShort ? spacing.sm : spacing.xl }]}
        startFraction={isShort ? 0.42 : 0.5}
        start={<ScrollView contentContainerStyle={styles.pane}>{hero}</ScrollView>}
        end={
          <View style={styles.castPane}>
            <ScrollView contentContainerStyle={[styles.pane, styles.castContent]}>
              {cast}
              {options}
            </ScrollView>
            {actions}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pane: { flexGrow: 1, gap: spacing.lg },
  castContent: { paddingTop: spacing.md },
  castPane: { flex: 1, gap: spacing.sm },
});
