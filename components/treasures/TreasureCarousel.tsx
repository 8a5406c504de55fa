import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { durations, spacing } from '../../constants/theme';
import type { TreasureEntry } from '../../rules/treasureCollection';
import type { Size } from '../../types/size';
import { NICHE_ASPECT_RATIO, TreasureNiche } from './TreasureNiche';

const ANIMATION = { type: 'timing', duration: durations.arrival } as const;
const SNAP_MOMENTUM = 0.2;
const NEIGHBOR_SCALE = 0.5;

/** Leaves vertical drags to the enclosing scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-spacing.sm, spacing.sm]);
}

export interface TreasureSelectionProps {
  entries: TreasureEntry[];
  selectedIndex: number;
  onSelect: (treasureId: string) => void;
}

export function TreasureCarousel({
  entries,
  selectedIndex,
  size,
  onSelect,
}: TreasureSelectionProps & { size: Size }): ReactElement {
  const carouselRef = useRef<CarouselRef>(null);
  const nicheWidth = Math.round(Math.min(size.width * 0.66, (size.height * 0.86) / NICHE_ASPECT_RATIO));
  const itemSpacing = (nicheWidth * (1 + NEIGHBOR_SCALE)) / 2 + spacing.sm;

  useEffect(() => {
    const distance = Math.abs(selectedIndex - (carouselRef.current?.getCurrentIndex() ?? selectedIndex));
    if (distance > 0) carouselRef.current?.scrollTo({ index: selectedIndex, animated: distance === 1 });
  }, [selectedIndex]);

  function getItemStyle(relativeProgress: number): ViewStyle {
    'worklet';
    const distance = Math.abs(relativeProgress);
    const scale = interpolate(distance, [0, 1], [1, NEIGHBOR_SCALE], 'clamp');
    return {
      opacity: interpolate(distance, [0, 1, 2], [1, 0.7, 0], 'clamp'),
      // `translateY` keeps a scaled item on the bottom edge.
      transform: [
        { translateX: relativeProgress * itemSpacing },
        { translateY: ((1 - scale) * size.height) / 2 },
        { scale },
      ],
    };
  }

  return (
    <Carousel
      ref={carouselRef}
      testID="treasure-carousel"
      data={entries}
      keyExtractor={({ id }) => id}
      defaultIndex={selectedIndex}
      loop={false}
      overscrollEnabled={false}
      // The default, `page`, snaps back when a drag comes to rest before it is released.
      snapMode="nearest"
      snapMomentum={SNAP_MOMENTUM}
      renderWindowSize={5}
      animation={ANIMATION}
      itemAnimation={getItemStyle}
      onConfigurePanGesture={configurePanGesture}
      onSnapToItem={(index) => index !== selectedIndex && onSelect(entries[index].id)}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <TreasureNiche entry={item} width={nicheWidth} isOnNight />
        </View>
      )}
      style={size}
    />
  );
}

const styles = StyleSheet.create({ item: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' } });
