import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fonts } from '../../constants/theme';
import { selectIsOpening, useLiveReading } from '../../providers/liveReadingStore';
import type { StageLine } from '../../types/stage';
import { EchoBubble } from '../stage/EchoBubble';
import { IlluminatedFrame } from '../stage/IlluminatedFrame';
import { TapArea } from '../stage/LineGestures';
import { ScenePicture } from '../stage/ScenePicture';
import { UnlockToast } from '../stage/UnlockToast';
import { TitleCard } from './TitleCard';
import { TvScript } from './TvScript';
import { useTvMetrics } from './TvSurface';
import { TvText } from './TvText';

/** Components designed for a phone are this much larger at 1080p. */
const OVERLAY_SCALE = 2;
const MIN_OVERLAY_SCALE = 0.75;
const ECHO_ENLARGEMENT = 1.2;
/** A narrower stage is a phone that refused the landscape lock. */
const NARROW_STAGE_WIDTH = 500;

interface TvStageProps {
  /** The current line, after `concealSensitiveLine` unless a grown-up has revealed it. */
  line: StageLine;
  /** Shown under the notice for a concealed line. The external display has no controls. */
  revealControl?: ReactNode;
}

/** The stage that the external display and the split layout both show. */
export function TvStage({ line, revealControl }: TvStageProps): ReactElement {
  const { t } = useTranslation('tv');
  const { width, scale, frameThickness, paddingHorizontal, paddingVertical } = useTvMetrics();
  const isOpening = useLiveReading(selectIsOpening);
  const overlayScale = Math.max(MIN_OVERLAY_SCALE, scale * OVERLAY_SCALE);
  const paddingStyle = {
    gap: 12 * scale,
    paddingVertical,
    paddingLeft: 32 * scale,
    paddingRight: paddingHorizontal,
  };
  const placeholder = (
    <>
      <TvText fontSize={52} color={colors.nightSecondaryText} style={styles.notice}>
        {t('concealed.message')}
      </TvText>
      {revealControl}
    </>
  );

  return (
    <IlluminatedFrame thickness={frameThickness} backgroundColor={colors.night}>
      <View style={styles.panes}>
        <TvScript line={line} placeholder={placeholder} />
        <TapArea style={[styles.picturePane, { borderLeftWidth: 3 * scale }]}>
          <View style={[styles.picture, paddingStyle]}>
            <ScenePicture hasDrift />
            <View style={styles.toastArea}>
              <UnlockToast fixedScale={overlayScale} isNarrow={width < NARROW_STAGE_WIDTH} />
            </View>
            <EchoBubble key={line.lineIndex} line={line} fixedScale={overlayScale * ECHO_ENLARGEMENT} />
          </View>
          {isOpening && <TitleCard style={paddingStyle} />}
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
  notice: { fontFamily: fonts.scriptureItalic },
});
