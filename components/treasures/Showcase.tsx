import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { RoomBackdrop } from './RoomBackdrop';
import { TreasureCarousel, type TreasureSelectionProps } from './TreasureCarousel';
import { Invitation, TreasureDetails } from './TreasureDetails';

interface ShowcaseProps extends TreasureSelectionProps {
  /** Puts the details beside the carousel instead of under it. */
  isHorizontal: boolean;
  /** Replaces the details with the empty state. */
  hasInvitation?: boolean;
  /** Called before a link leaves for the Library. */
  onNavigate?: () => void;
  style: StyleProp<ViewStyle>;
}

/** The carousel, with the details of the selected treasure. */
export function Showcase({
  isHorizontal,
  hasInvitation,
  onNavigate,
  style,
  ...selection
}: ShowcaseProps): ReactElement {
  const { t } = useTranslation('treasures');
  const { isLargeText } = useLayout();
  const [carouselSize, handleLayout] = useMeasuredSize();
  const { entries, selectedIndex, onSelect } = selection;
  const entry = entries[selectedIndex];
  const hiddenTitle = t(hasInvitation ? 'empty.title' : 'hidden.title');

  function renderStepButton(step: -1 | 1): ReactElement {
    const target = entries[selectedIndex + step];
    return (
      <IconButton
        variant="night"
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        label={t(step < 0 ? 'previous' : 'next')}
        disabled={!target}
        allowRepeat
        onPress={() => onSelect(target.id)}
      />
    );
  }

  return (
    <View testID="treasure-showcase" style={[styles.showcase, isHorizontal && styles.row, style]}>
      <View style={isHorizontal || isLargeText ? styles.pane : styles.tallPane} onLayout={handleLayout}>
        <RoomBackdrop framing="pane" />
        {carouselSize && (
          // The key restarts the carousel at `selectedIndex` when its list or its width changes.
          <View key={`${entries[0].id}-${entries.length}-${carouselSize.width}`} style={StyleSheet.absoluteFill}>
            <TreasureCarousel {...selection} size={carouselSize} />
          </View>
        )}
      </View>
      <ScrollView style={styles.detailsPane} contentContainerStyle={styles.details}>
        <View style={styles.titleRow}>
          {renderStepButton(-1)}
          <LiveText
            variant="title"
            align="center"
            maxScale={1.2}
            color={colors.nightText}
            role="heading"
            aria-level={2}
            style={styles.pane}
          >
            {entry.unlock ? entry.name : hiddenTitle}
          </LiveText>
          {renderStepButton(1)}
        </View>
        {hasInvitation ? <Invitation /> : <TreasureDetails entry={entry} onNavigate={onNavigate} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  showcase: { overflow: 'hidden', backgroundColor: colors.night },
  row: { flexDirection: 'row' },
  pane: { flex: 1 },
  tallPane: { flex: 1.4 },
  detailsPane: { flex: 1, minHeight: 280 },
  details: { flexGrow: 1, alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.sm },
});
