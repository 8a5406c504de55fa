import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { selectCurrentLine, useLiveActions, useLiveReading } from '../../providers/liveReadingStore';
import { CompactSummary, useCompactSummary } from '../curtain/CompactSummary';
import { LineAnnouncer } from '../stage/LineAnnouncer';
import { LineGestures } from '../stage/LineGestures';
import { useOpenOverlay } from '../stage/overlayContext';
import { ExitButton, MenuButton, PreviousLineButton, TvModeButton } from '../stage/StageButtons';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { RevealControl } from './RevealControl';
import { TvStage } from './TvStage';
import { TvSurface } from './TvSurface';

const MIN_STAGE_ASPECT_RATIO = 4 / 3;
const MIN_PORTRAIT_STAGE_HEIGHT = 420;

/** The device may be mirrored to a TV, so a sensitive passage is concealed until a grown-up reveals it. */
function RevealableStage(): ReactElement {
  const isSensitive = useLiveReading((state) => selectCurrentLine(state).isSensitive);
  const [isRevealed, setIsRevealed] = useState(false);
  if (isRevealed && !isSensitive) setIsRevealed(false);

  return (
    <LineAnnouncer isConcealing={!isRevealed} style={styles.fill}>
      <TvSurface>
        <TvStage isRevealed={isRevealed} revealControl={<RevealControl onReveal={() => setIsRevealed(true)} />} />
      </TvSurface>
    </LineAnnouncer>
  );
}

/** TV mode without an external display: the stage on the device, with its controls beside or below it. */
export function SplitLayout(): ReactElement {
  const { t } = useTranslation(['stage', 'tv']);
  const { isTablet, width, isShort } = useLayout();
  const { moveForward } = useLiveActions();
  const summary = useCompactSummary();
  const openOverlay = useOpenOverlay();
  return (
    <SafeAreaView style={[styles.screen, isShort && styles.row]}>
      <View style={styles.stageArea}>
        {/* In portrait, when the landscape lock is refused, a full-height stage would crop the picture to a sliver. */}
        <View style={[styles.fill, { maxHeight: Math.max(width / MIN_STAGE_ASPECT_RATIO, MIN_PORTRAIT_STAGE_HEIGHT) }]}>
          <LineGestures>
            <RevealableStage />
          </LineGestures>
        </View>
        {summary && <CompactSummary summary={summary} />}
      </View>
      <View style={[styles.controls, !isShort && styles.row]}>
        <ExitButton variant="night" />
        <TvModeButton />
        <MenuButton variant="night" />
        {isTablet && (
          <Button
            variant="text"
            icon="help-circle-outline"
            color={colors.nightText}
            label={t('tv:help.title')}
            onPress={() => openOverlay({ kind: 'tvHelp' })}
            style={styles.help}
          />
        )}
        <View style={styles.fill} />
        <PreviousLineButton variant="night" />
        {isTablet ? (
          <Button label={t('next')} allowRepeat onPress={moveForward} style={styles.next} />
        ) : (
          <IconButton
            icon="chevron-forward"
            variant="filled"
            size={56}
            label={t('next')}
            allowRepeat
            onPress={moveForward}
          />
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  screen: { flex: 1, backgroundColor: colors.night },
  stageArea: { flex: 1, justifyContent: 'center' },
  controls: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  help: { flexShrink: 1 },
  next: { minWidth: 200 },
});
