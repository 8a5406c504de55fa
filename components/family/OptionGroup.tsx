import { Children, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface OptionGroupProps {
  label: string;
  /** Describes the selected option. */
  hint: string;
  /** One row that scrolls sideways, instead of rows that wrap. */
  isSingleRow?: boolean;
  /** Defaults to the spacing that gives round options equal rows. */
  gap?: number;
}

function computeColumnGap(width: number, optionCount: number): number {
  let columnCount = Math.max(1, Math.floor(width / sizes.touchTarget));
  while (optionCount % columnCount !== 0) columnCount -= 1;
  return columnCount === 1 ? 0 : Math.floor((width - columnCount * sizes.touchTarget) / (columnCount - 1));
}

export function OptionGroup({
  label,
  hint,
  isSingleRow,
  gap,
  children,
}: PropsWithChildren<OptionGroupProps>): ReactElement {
  const [width, setWidth] = useState(0);
  const columnGap = gap ?? computeColumnGap(width, Children.count(children));
  const options = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.options, !isSingleRow && [styles.wrapped, { columnGap, rowGap: gap }]]}
    >
      {children}
    </View>
  );
  return (
    <View style={styles.group} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={styles.heading}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" style={styles.hint}>
          {hint}
        </AppText>
      </View>
      {isSingleRow ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.scrollerContent}
        >
          {options}
        </ScrollView>
      ) : (
        options
      )}
    </View>
  );
}

interface RoundOptionProps {
  label: string;
  isSelected: boolean;
  backgroundColor: string;
  onSelect: () => void;
}

export function RoundOption({
  label,
  isSelected,
  backgroundColor,
  onSelect,
  children,
}: PropsWithChildren<RoundOptionProps>): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      feedback="highlight"
      allowRepeat
      onPress={onSelect}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <View style={[styles.disc, { backgroundColor }]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  hint: { flexShrink: 1 },
  options: { flexDirection: 'row' },
  wrapped: { flexWrap: 'wrap' },
  scroller: { marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.md },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.ink },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
