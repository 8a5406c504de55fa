import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { applyAlpha, colors, fonts, radii, sizes, spacing } from '../../constants/theme';
import { useServices } from '../../providers/ServicesContext';
import {
  DRAWING_SIZE,
  getPinWidth,
  LABEL_FONT_SIZE,
  LABEL_LINE_HEIGHT,
  LABEL_PADDING,
  PIN_SIZE,
  type Marker,
} from '../../rules/map/markers';
import { getPlaceFeature } from '../../rules/map/places';
import type { Camera } from '../../types/map';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { FEATURE_STYLES } from './mapStyle';
import { COMPOSITED_LAYER_STYLE, snapToPixel } from '../ui/compositing';

interface MapMarkerProps {
  marker: Marker;
  camera: SharedValue<Camera>;
  labelScale: number;
  labelOpacity: DerivedValue<number>;
  isSelected: boolean;
  onPress: (marker: Marker) => void;
}

const CENTER = sizes.touchTarget / 2;
const LABEL_ALIGNMENTS = { below: 'center', above: 'center', right: 'flex-start', left: 'flex-end' } as const;

function FadingView({ opacity, style, ...viewProps }: ViewProps & { opacity: DerivedValue<number> }): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...viewProps} style={[style, opacityStyle]} />;
}

/** Each zoom step lays out new marker objects, most of which look the same as before. */
function areMarkerPropsEqual(previous: MapMarkerProps, next: MapMarkerProps): boolean {
  const listValues = ({ marker, ...otherProps }: MapMarkerProps): unknown[] => [
    ...Object.values(otherProps),
    marker.place,
    marker.clusteredCount,
    marker.hasDrawing,
    marker.label?.box.left,
    marker.label?.box.top,
  ];
  const nextValues = listValues(next);
  return listValues(previous).every((value, index) => value === nextValues[index]);
}

/** A pin is not a tab stop: there are hundreds, and the list reaches the same places by keyboard. */
export const MapMarker = memo(function MapMarker({
  marker,
  camera,
  labelScale,
  labelOpacity,
  isSelected,
  onPress,
}: MapMarkerProps): ReactElement {
  const { t } = useTranslation('map');
  const { collection } = useServices();
  const { place, clusteredCount, label, hasDrawing } = marker;
  const { name, unlock, artId, position } = place;
  const { icon, color } = FEATURE_STYLES[getPlaceFeature(place)];
  const textColor = unlock || isSelected ? colors.onAccent : colors.goldText;

  const positionStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return {
      transform: [
        { translateX: snapToPixel(x) + snapToPixel(position.x * scale) },
        { translateY: snapToPixel(y) + snapToPixel(position.y * scale) },
      ],
    };
  });

  function getAccessibleName(): string {
    if (clusteredCount === 0) return unlock ? name : t('pin.locked');
    return unlock
      ? t('pin.cluster', { name, count: clusteredCount })
      : t('pin.lockedCluster', { count: clusteredCount + 1 });
  }

  return (
    <Animated.View style={[styles.marker, COMPOSITED_LAYER_STYLE, !hasDrawing && styles.aboveDrawings, positionStyle]}>
      <Pressable
        role="button"
        aria-label={getAccessibleName()}
        tabIndex={-1}
        onPress={() => onPress(marker)}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        {hasDrawing && artId && (
          <Image source={collection.getPicture(artId)} accessibilityLabel="" draggable={false} style={styles.drawing} />
        )}
        <View
          style={[
            styles.pin,
            { width: getPinWidth(clusteredCount) },
            unlock ? { backgroundColor: color } : styles.lockedPin,
            isSelected && styles.selectedPin,
          ]}
        >
          {unlock ? (
            <Icon name={icon} size={13} color={textColor} />
          ) : (
            <AppText variant="label" color={textColor} fixedScale={1}>
              {t('pin.lockedSymbol')}
            </AppText>
          )}
          {clusteredCount > 0 && (
            <AppText variant="label" color={textColor} fixedScale={1} numberOfLines={1} style={styles.count}>
              {t('pin.clusterCount', { count: clusteredCount })}
            </AppText>
          )}
        </View>
        {label && (
          <FadingView
            opacity={labelOpacity}
            style={[
              styles.labelBox,
              {
                left: CENTER + label.box.left,
                top: CENTER + label.box.top,
                width: label.box.right - label.box.left,
                alignItems: LABEL_ALIGNMENTS[label.side],
              },
            ]}
          >
            <AppText
              testID="map-label"
              color={isSelected ? colors.accent : colors.ink}
              fixedScale={labelScale}
              numberOfLines={1}
              selectable={false}
              style={styles.label}
            >
              {name}
            </AppText>
          </FadingView>
        )}
      </Pressable>
    </Animated.View>
  );
}, areMarkerPropsEqual);

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: -CENTER, top: -CENTER },
  aboveDrawings: { zIndex: 1 },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  drawing: {
    position: 'absolute',
    left: CENTER - DRAWING_SIZE / 2,
    top: CENTER - DRAWING_SIZE - spacing.sm,
    width: DRAWING_SIZE,
    height: DRAWING_SIZE,
  },
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: PIN_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.scriptPage,
  },
  lockedPin: { backgroundColor: colors.nightText, borderColor: applyAlpha(colors.goldText, 0.55), borderWidth: 1.5 },
  selectedPin: { backgroundColor: colors.accent, borderColor: colors.gold, transform: [{ scale: 1.15 }] },
  count: { fontSize: sizes.minFontSize },
  labelBox: { position: 'absolute' },
  label: {
    fontFamily: fonts.scriptureStrong,
    fontSize: LABEL_FONT_SIZE,
    lineHeight: LABEL_LINE_HEIGHT,
    paddingHorizontal: LABEL_PADDING,
    borderRadius: LABEL_LINE_HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: colors.scriptPage,
  },
});
