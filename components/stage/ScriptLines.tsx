import { LinearGradient } from 'expo-linear-gradient';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, spacing } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { isOpeningPosition, useLiveReading, useLiveReadingStore } from '../../providers/liveReadingStore';
import { isSceneBreak } from '../../rules/stage/stageScript';
import type { Size } from '../../types/size';
import { ChapterOpening } from './ChapterOpening';
import { CurrentLineCard } from './CurrentLineCard';
import { NearbyLine } from './NearbyLine';
import { SceneBreak } from './SceneBreak';

const PAST_LINE_COUNT = 2;
const COMING_LINE_COUNTS = { withPastLines: 5, withoutPastLines: 8 };
const TABLET_PAGE_SIZE = 500;
/** The fractions of the page's height that past lines, and the chapter's opening, take above the current line. */
const PAST_LINES_FRACTION = 0.24;
const OPENING_FRACTION = 0.4;
const SCENE_BREAK_HEIGHT = 72;
const FADE_COLORS = {
  top: [colors.scriptPage, applyAlpha(colors.scriptPage, 0.9), applyAlpha(colors.scriptPage, 0)],
  bottom: [applyAlpha(colors.scriptPage, 0), colors.scriptPage],
} as const;

const EdgeFade = memo(function EdgeFade({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  return <LinearGradient colors={FADE_COLORS[edge]} style={[styles.fade, { [edge]: 0 }]} />;
});

interface ScriptLinesProps {
  position: number;
  /** The size of the page under a whole picture. */
  size: Size;
  /** The height of the page without the picture. */
  maxHeight: number;
  hasPastLines: boolean;
  /** Called when the line is shown, with the offset to scroll to. */
  onShow: (scrollOffset: number) => void;
}

/** Calls `onShow` whenever the line at `position` becomes current, without rendering it again. */
function useScrollAnchor(position: number, scrollOffset: number, onShow: ScriptLinesProps['onShow']): void {
  const store = useLiveReadingStore();
  useEffect(() => {
    if (store.getState().position === position) onShow(scrollOffset);
    return store.subscribe((state, previousState) => {
      if (state.position === position && previousState.position !== position) onShow(scrollOffset);
    });
  }, [onShow, position, scrollOffset, store]);
}

/** The line at `position`, between the past and the coming lines. */
export function ScriptLines({ position, size, maxHeight, hasPastLines, onShow }: ScriptLinesProps): ReactElement {
  const script = useLiveReading((state) => state.script);
  const isOpening = useLiveReading((state) => isOpeningPosition(state, position));
  const [openingSize, handleOpeningLayout] = useMeasuredSize();
  // When the page overflows, the past lines have no height, so only the opening lies above the current line.
  useScrollAnchor(position, isOpening ? (openingSize?.height ?? 0) : 0, onShow);
  const { lines, scenes } = script;
  const isWide = Math.min(size.width, size.height) >= TABLET_PAGE_SIZE;
  const padding = isWide ? spacing.xl : spacing.sm;
  const hasSceneBreak = isSceneBreak(script, position);
  const sceneBreakHeight = hasSceneBreak ? SCENE_BREAK_HEIGHT : 0;
  const cardSpace = {
    width: size.width - 2 * padding,
    preferredHeight: size.height * (isOpening ? 1 - OPENING_FRACTION : 1) - sceneBreakHeight - 2 * spacing.sm,
    maxHeight: maxHeight - sceneBreakHeight,
  };

  // Keys wrap around, so the line that enters a list reuses the views of the line that leaves it.
  const renderNearbyLines = (startIndex: number, lineCount: number): ReactElement[] =>
    lines
      .slice(startIndex, startIndex + lineCount)
      .map((line, offset) => (
        <NearbyLine key={(startIndex + offset) % lineCount} line={line} fontSize={isWide ? 21 : 17} />
      ));
  const pastLineCount = Math.min(position, PAST_LINE_COUNT);

  return (
    <View style={[styles.page, { paddingHorizontal: padding }]}>
      {isOpening && (
        <View onLayout={handleOpeningLayout}>
          <ChapterOpening script={script} position={position} isWide={isWide} />
        </View>
      )}
      {!isOpening && (
        <View style={[styles.pastSpace, { maxHeight: hasPastLines ? size.height * PAST_LINES_FRACTION : padding }]}>
          <View aria-hidden style={styles.pastLines}>
            {hasPastLines && renderNearbyLines(position - pastLineCount, pastLineCount)}
          </View>
          <EdgeFade edge="top" />
        </View>
      )}
      <View style={styles.current}>
        <CurrentLineCard line={lines[position]} space={cardSpace} />
      </View>
      {hasSceneBreak && <SceneBreak nextScene={scenes[lines[position + 1].sceneIndex]} />}
      <View style={styles.comingSpace}>
        <View aria-hidden style={styles.comingLines}>
          {renderNearbyLines(position + 1, COMING_LINE_COUNTS[hasPastLines ? 'withPastLines' : 'withoutPastLines'])}
        </View>
        <EdgeFade edge="bottom" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  // Spare height goes to the past lines first, up to their `maxHeight`, which keeps the current line steady.
  pastSpace: { flexGrow: 1000, overflow: 'hidden' },
  comingSpace: { flexGrow: 1, overflow: 'hidden' },
  pastLines: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  comingLines: { position: 'absolute', left: 0, right: 0, top: 0 },
  current: { paddingVertical: spacing.xs },
  fade: { position: 'absolute', left: 0, right: 0, height: spacing.xxl },
});
