import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../../constants/theme';
import { isOpeningPosition, selectPaintedLine, useLiveReading } from '../../providers/liveReadingStore';
import { EchoBubble } from '../stage/EchoBubble';
import { IlluminatedFrame } from '../stage/IlluminatedFrame';
import { TapArea } from '../stage/LineGestures';
import { ScenePicture } from '../stage/ScenePicture';
import { UnlockToast } from '../stage/UnlockToast';
import { TitleCard } from './TitleCard';
import { TvScript } from './TvScript';
import type { RevealProps } from './TvScriptLines';
import { useTvMetrics } from './TvSurface';

/** Components designed for a phone are this much larger at 1080p. */
const OVERLAY_SCALE = 2;
const MIN_OVERLAY_SCALE = 0.75;
const ECHO_ENLARGEMENT = 1.2;
/** A narrower stage is a phone that refused the landscape lock. */
const NARROW_STAGE_WIDTH = 500;

function CurrentEcho({ fixedScale }: { fixedScale: number }): ReactElement | null {
  const line = useLiveReading(selectPaintedLine);
  if (!line.echo) return null;
  return <EchoBubble key={line.lineIndex} line={line} echo={line.echo} fixedScale={fixedScale} />;
}

function OpeningTitleCard({ style }: { style: ViewStyle }): ReactElement | null {
  const isOpening = useLiveReading((state) => isOpeningPosition(state, state.painted.position));
  return isOpening ? <TitleCard style={style} /> : null;
}

/** The stage that the external display and the split layout both show. */
export function TvStage(revealProps: RevealProps): ReactElement {
  const { width, scale, frameThickness, paddingHorizontal, paddingVertical } = useTvMetrics();
  const overlayScale = Math.max(MIN_OVERLAY_SCALE, scale * OVERLAY_SCALE);
  const paddingStyle = {
    gap: 12 * scale,
    paddingVertical,
    paddingLeft: 32 * scale,
    paddingRight: paddingHorizontal,
  };

  return (
    <IlluminatedFrame thickness={frameThickness} backgroundColor={colors.night}>
      <View style={styles.panes}>
        <TvScript {...revealProps} />
        <TapArea style={[styles.picturePane, { borderLeftWidth: 3 * scale }]}>
          <View style={[styles.picture, paddingStyle]}>
            <ScenePicture hasDrift />
            <View style={styles.toastArea}>
              <UnlockToast fixedScale={overlayScale} isCompact={width < NARROW_STAGE_WIDTH} />
            </View>
            <CurrentEcho fixedScale={overlayScale * ECHO_ENLARGEMENT} />
          </View>
          <OpeningTitleCard style={paddingStyle} />
        </TapArea>
      </View>
    </IlluminatedFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  picturePane: { flex: 1, borderColor: colors.gold },
  picture: { flexGrow: 1 },
  toastArea: { flexGrow: 1 },
});
