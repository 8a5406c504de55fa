import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const TAB_DEFINITIONS = [
  { routeName: 'index', labelKey: 'home', icon: 'home' },
  { routeName: 'library', labelKey: 'library', icon: 'book' },
  { routeName: 'map', labelKey: 'map', icon: 'map' },
  { routeName: 'treasures', labelKey: 'treasures', icon: 'diamond' },
  { routeName: 'games', labelKey: 'games', icon: 'dice' },
] as const;

type TabProps = (typeof TAB_DEFINITIONS)[number] & { isSelected: boolean; onSelect: (routeName: string) => void };

// Every navigation renders the bar again, more than once.
const Tab = memo(function Tab({ routeName, labelKey, icon, isSelected, onSelect }: TabProps): ReactElement {
  const { t } = useTranslation();
  const { isTwoPane } = useLayout();
  const color = isSelected ? colors.accent : colors.secondaryText;
  const label = t(`screens.${labelKey}`);
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      allowRepeat
      onPress={() => onSelect(routeName)}
      style={[styles.tab, isTwoPane ? styles.wideTab : styles.narrowTab, isTwoPane && isSelected && styles.selected]}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText variant="label" color={color} maxScale={isTwoPane ? 1.3 : 1.2} style={!isTwoPane && styles.narrowLabel}>
        {label}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  // A screen without a tab of its own belongs to Home.
  const selectedTab =
    TAB_DEFINITIONS.find(({ routeName }) => routeName === state.routes[state.index].name) ?? TAB_DEFINITIONS[0];
  const safeAreaStyle = {
    paddingBottom: Math.max(insets.bottom, spacing.xs),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View role="tablist" style={[styles.bar, safeAreaStyle]}>
      {TAB_DEFINITIONS.map((tab) => (
        <Tab key={tab.routeName} {...tab} isSelected={tab === selectedTab} onSelect={navigation.navigate} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  tab: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget, borderRadius: radii.lg },
  narrowTab: { flexGrow: 1, minWidth: sizes.touchTarget, gap: 2, paddingVertical: spacing.xs },
  wideTab: { flex: 1, maxWidth: 150, flexDirection: 'row', gap: spacing.sm },
  selected: { backgroundColor: colors.accentTint },
  narrowLabel: { fontSize: sizes.minFontSize },
});
