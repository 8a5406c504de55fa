import { startTransition, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  frameTarget,
  limitCameraScale,
  panCamera,
  toMapBounds,
  zoomCamera,
  type CameraTarget,
} from '../rules/map/camera';
import { containsBounds, expandBounds, getCenter } from '../rules/map/geometry';
import { getZoomStepIndex } from '../rules/map/markers';
import type { Bounds, Camera, Position } from '../types/map';
import type { Size } from '../types/size';

/** What React renders. It changes when a pan leaves `bounds`, or a zoom ends outside the zoom step of `scale`. */
export interface RenderWindow {
  bounds: Bounds;
  scale: number;
}

export interface MapCamera {
  camera: SharedValue<Camera>;
  /** In points. */
  viewportBounds: Bounds;
  renderWindow: RenderWindow;
  gesture: ComposedGesture;
  /** True from the start of a drag until the next touch. */
  hasDragged: SharedValue<boolean>;
  panBy: (change: Position) => void;
  zoomBy: (factor: number, focus?: Position) => void;
}

export const ZOOM_FACTOR = 2;

/** Points rendered beyond each edge of the viewport. */
const RENDER_MARGIN = 140;
/** A zoom in progress keeps its layout across this many zoom steps, because a new layout would cost it frames. */
const MAX_DEFERRED_STEP_COUNT = 3;
const FLING_SECONDS = 0.14;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const TIMING = { duration: 420, easing: Easing.out(Easing.cubic) };

/** Moves to `target` whenever it changes. `area` is the part of the viewport that no control covers. */
export function useMapCamera(viewport: Size, area: Bounds, target: CameraTarget): MapCamera {
  const viewportBounds = useMemo(
    () => ({ left: 0, top: 0, right: viewport.width, bottom: viewport.height }),
    [viewport],
  );
  const renderedBounds = useMemo(() => expandBounds(viewportBounds, RENDER_MARGIN), [viewportBounds]);
  const [initialCamera] = useState(() => frameTarget(target, area));
  const [renderWindow, setRenderWindow] = useState({
    bounds: toMapBounds(renderedBounds, initialCamera),
    scale: initialCamera.scale,
  });
  const camera = useSharedValue(initialCamera);
  // Where the running animation ends, so that quick presses and wheel steps add up.
  const destination = useSharedValue(initialCamera);
  const publishedWindow = useSharedValue(renderWindow);
  const hasDragged = useSharedValue(false);
  const isPinching = useSharedValue(false);
  const isMotionReduced = useReducedMotion();

  const publishWindow = useCallback(
    (nextWindow: RenderWindow) => startTransition(() => setRenderWindow(nextWindow)),
    [],
  );
  useAnimatedReaction(
    () => ({ current: camera.get(), isZooming: isPinching.get() || camera.get().scale !== destination.get().scale }),
    ({ current, isZooming }) => {
      const { bounds, scale } = publishedWindow.get();
      const stepCount = Math.abs(getZoomStepIndex(scale) - getZoomStepIndex(current.scale));
      if (isZooming && stepCount <= MAX_DEFERRED_STEP_COUNT) return;
      if (stepCount === 0 && containsBounds(bounds, toMapBounds(viewportBounds, current))) return;
      const nextWindow = { bounds: toMapBounds(renderedBounds, current), scale: current.scale };
      publishedWindow.set(nextWindow);
      scheduleOnRN(publishWindow, nextWindow);
    },
  );

  const moveCamera = useCallback(
    (nextCamera: Camera, motion: 'animated' | 'immediate'): void => {
      'worklet';
      destination.set(nextCamera);
      // Copied, because an animation mutates the object that it starts from.
      camera.set(motion === 'animated' ? withTiming({ ...nextCamera }, TIMING) : { ...nextCamera });
    },
    [camera, destination],
  );

  const framing = useRef({ target, viewport, camera: initialCamera });
  const updateFraming = useEffectEvent(() => {
    const previous = framing.current;
    framing.current = { target, viewport, camera: frameTarget(target, area) };
    // A rotation keeps a view that the user has moved to, and otherwise frames the target anew.
    const keepsView = target === previous.target && destination.get().x !== previous.camera.x;
    const centerShift = {
      x: (viewport.width - previous.viewport.width) / 2,
      y: (viewport.height - previous.viewport.height) / 2,
    };
    moveCamera(keepsView ? panCamera(destination.get(), centerShift, area) : framing.current.camera, 'animated');
  });
  useEffect(() => updateFraming(), [target, viewport]);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onBegin(() => hasDragged.set(false))
      .onStart(() => hasDragged.set(true))
      .onChange(({ changeX, changeY }) =>
        moveCamera(panCamera(camera.get(), { x: changeX, y: changeY }, area), 'immediate'),
      )
      .onEnd(({ velocityX, velocityY }) => {
        const fling = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
        moveCamera(
          limitCameraScale(isMotionReduced ? camera.get() : panCamera(camera.get(), fling, area), area),
          'animated',
        );
      });
    const pinch = Gesture.Pinch()
      .onStart(() => isPinching.set(true))
      .onFinalize(() => isPinching.set(false))
      .onChange(({ scaleChange, focalX, focalY }) =>
        moveCamera(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, area), 'immediate'),
      );
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart(({ x, y }) => moveCamera(zoomCamera(camera.get(), ZOOM_FACTOR, { x, y }, area), 'animated'));
    return Gesture.Simultaneous(pan, pinch, doubleTap);
  }, [area, camera, hasDragged, isMotionReduced, isPinching, moveCamera]);

  return {
    camera,
    viewportBounds,
    renderWindow,
    gesture,
    hasDragged,
    panBy: (change) => moveCamera(limitCameraScale(panCamera(destination.get(), change, area), area), 'animated'),
    zoomBy: (factor, focus = getCenter(area)) =>
      moveCamera(zoomCamera(destination.get(), factor, focus, area), 'animated'),
  };
}
