import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { colors, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useMapCamera, ZOOM_FACTOR } from '../../hooks/useMapCamera';
import { useMapDesktopInput } from '../../hooks/useMapDesktopInput';
import type { CameraTarget } from '../../rules/map/camera';
import { containsPosition, expandBounds } from '../../rules/map/geometry';
import type { MapJourney } from '../../rules/map/journeys';
import { DRAWING_SIZE, getZoomStepIndex, layoutMarkers, ZOOM_STEPS, type Marker } from '../../rules/map/markers';
import type { MapPlace } from '../../rules/map/places';
import { clampValue } from '../../rules/numbers';
import type { Bounds } from '../../types/map';
import type { Size } from '../../types/size';
import { IconButton } from '../ui/IconButton';
import { JourneyDots } from './JourneyDots';
import { JourneyTrace } from './JourneyTrace';
import { MapMarker } from './MapMarker';
import { COMPOSITED_LAYER_STYLE, snapToPixel } from '../ui/compositing';
import { TileStack } from './TileStack';

interface MapCanvasProps {
  viewport: Size;
  /** The part of the viewport that no panel or filter covers. */
  area: Bounds;
  /** True under a list that fills the screen. */
  isCovered: boolean;
  target: CameraTarget;
  places: MapPlace[];
  journeys: MapJourney[];
  selectedPlaceId?: string;
  selectedJourney?: MapJourney;
  latestPlaceId?: string;
  onPressMarker: (marker: Marker, currentScale: number) => void;
}

/** Larger labels would cover the map. The list and the card follow the full text size. */
const MAX_LABEL_SCALE = 1.4;
/** Labels are transparent once the camera's scale falls to this fraction of the scale that they were laid out for. */
const LABEL_FADE_FRACTION = 0.92;

export function MapCanvas({
  viewport,
  area,
  isCovered,
  target,
  places,
  journeys,
  selectedPlaceId,
  selectedJourney,
  latestPlaceId,
  onPressMarker,
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation('map');
  const canvasRef = useRef<View>(null);
  const mapCamera = useMapCamera(viewport, area, target);
  useMapDesktopInput(canvasRef, mapCamera);
  const { camera, viewportBounds, renderWindow, gesture, hasDragged, zoomBy } = mapCamera;

  const labelScale = clampValue(useLayout().textScale, 1, MAX_LABEL_SCALE);
  const stepIndex = getZoomStepIndex(renderWindow.scale);
  const featuredPlaceId = selectedPlaceId ?? latestPlaceId;
  const markers = useMemo(
    () => layoutMarkers(places, { stepIndex, labelScale, featuredPlaceId }),
    [places, stepIndex, labelScale, featuredPlaceId],
  );
  const markerBounds = expandBounds(renderWindow.bounds, DRAWING_SIZE / renderWindow.scale);
  // A zoom-out keeps its layout until it ends, so the labels fade before they can overlap.
  const layoutScale = ZOOM_STEPS[stepIndex];
  const labelOpacity = useDerivedValue(() =>
    interpolate(camera.get().scale / layoutScale, [LABEL_FADE_FRACTION, 1], [0, 1], 'clamp'),
  );

  const handlePressMarker = useCallback(
    (marker: Marker) => {
      // A pin moves with the pointer, so a browser reports a drag that began on it as a click.
      if (Platform.OS === 'web' && hasDragged.get()) return;
      onPressMarker(marker, camera.get().scale);
    },
    [camera, hasDragged, onPressMarker],
  );

  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: camera.get().scale }] }));
  const panStyle = useAnimatedStyle(() => {
    const { x, y } = camera.get();
    return { transform: [{ translateX: snapToPixel(x) }, { translateY: snapToPixel(y) }] };
  });

  return (
    <>
      <View
        ref={canvasRef}
        role="group"
        aria-label={t('canvas')}
        aria-hidden={isCovered}
        tabIndex={isCovered ? -1 : 0}
        style={styles.canvas}
      >
        {/* Clips the map at the filter bar, which then needs no redrawing, and keeps the viewport's coordinates. */}
        <View style={[styles.canvas, { top: area.top }]}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={[styles.canvas, styles.backdrop, { top: -area.top }]}>
              <Animated.View aria-hidden style={[styles.art, COMPOSITED_LAYER_STYLE, panStyle]}>
                <Animated.View style={[styles.art, COMPOSITED_LAYER_STYLE, zoomStyle]}>
                  <TileStack camera={camera} viewportBounds={viewportBounds} renderWindow={renderWindow} />
                  <JourneyDots journeys={journeys} renderWindow={renderWindow} />
                  {selectedJourney && selectedJourney.foundLegs.length > 0 && (
                    <JourneyTrace key={selectedJourney.id} journey={selectedJourney} renderWindow={renderWindow} />
                  )}
                </Animated.View>
              </Animated.View>
              {markers
                .filter((marker) => containsPosition(markerBounds, marker.place.position))
                .map((marker) => (
                  <MapMarker
                    key={marker.place.id}
                    marker={marker}
                    camera={camera}
                    labelScale={labelScale}
                    labelOpacity={labelOpacity}
                    isSelected={marker.place.id === selectedPlaceId}
                    onPress={handlePressMarker}
                  />
                ))}
            </View>
          </GestureDetector>
        </View>
      </View>
      <View
        style={[
          styles.zoomButtons,
          { right: viewport.width - area.right, bottom: viewport.height - area.bottom },
          isCovered && { display: 'none' },
        ]}
      >
        <IconButton icon="add" label={t('zoomIn')} allowRepeat onPress={() => zoomBy(ZOOM_FACTOR)} />
        <IconButton icon="remove" label={t('zoomOut')} allowRepeat onPress={() => zoomBy(1 / ZOOM_FACTOR)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden', outlineOffset: -3 },
  // An opaque layer, so that the screens under it are not drawn in every frame.
  backdrop: { backgroundColor: colors.page, ...COMPOSITED_LAYER_STYLE },
  art: { position: 'absolute', width: 1, height: 1, transformOrigin: 'left top', pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', gap: spacing.sm, margin: spacing.md, ...COMPOSITED_LAYER_STYLE },
});
