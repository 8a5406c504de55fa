import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useLiveActions, useLiveReading } from '../../providers/liveReadingStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { LineBuffer } from './LineBuffer';
import { formatSpeaker } from './lineLabels';
import { SpeakerAvatar } from './SpeakerAvatar';
import { PreviousLineButton } from './StageButtons';

const CONTROL_HEIGHTS = { regular: 56, large: 80 };
const LATER_READER_COUNT = 4;
/** On a narrower phone, the reader's name needs the avatar's width. */
const MIN_AVATAR_SCREEN_WIDTH = 380;

function UpNextReaders({ position, isTablet, isLarge }: StageControlsProps & { position: number }): ReactElement {
  const { t } = useTranslation('stage');
  const { isLargeText, width } = useLayout();
  const { lines } = useLiveReading((state) => state.script);
  const nextLine = lines.at(position + 1);
  const hasAvatar = isTablet || (!isLargeText && width >= MIN_AVATAR_SCREEN_WIDTH);
  const hasSpareWidth = isTablet && !isLarge && !isLargeText;
  const laterLines = hasSpareWidth ? lines.slice(position + 2, position + 2 + LATER_READER_COUNT) : [];
  return (
    <View testID="up-next" style={styles.readers}>
      {hasAvatar && <SpeakerAvatar readers={nextLine?.readers} size={40} />}
      <View style={styles.stripText}>
        <AppText variant="caption" maxScale={1.1}>
          {t('upNext')}
        </AppText>
        <AppText
          variant={isTablet ? 'strong' : 'label'}
          numberOfLines={isTablet ? 1 : 2}
          maxScale={isTablet ? 1.5 : 1}
          style={!isTablet && styles.phoneSpeaker}
        >
          {formatSpeaker(t, nextLine)}
        </AppText>
      </View>
      {laterLines.map((line, offset) => (
        <SpeakerAvatar key={offset} readers={line.readers} size={28} />
      ))}
    </View>
  );
}

function ChapterProgress(): ReactElement {
  const { t } = useTranslation('stage');
  const progress = useLiveReading(({ script, painted }) => (painted.position + 1) / script.lines.length);
  return <ProgressBar progress={progress} label={t('progress')} style={styles.progress} />;
}

interface StageControlsProps {
  isTablet: boolean;
  /** For the prompt book, whose holder is looking at the TV. */
  isLarge: boolean;
}

export function StageControls({ isTablet, isLarge }: StageControlsProps): ReactElement {
  const { t } = useTranslation('stage');
  const { moveForward } = useLiveActions();
  const height = CONTROL_HEIGHTS[isLarge ? 'large' : 'regular'];
  return (
    <View style={styles.controls}>
      <ChapterProgress />
      <View style={styles.row}>
        <PreviousLineButton size={isLarge || isTablet ? height : undefined} />
        {(isTablet || !isLarge) && (
          <View style={styles.strip}>
            <LineBuffer
              minHeight={CONTROL_HEIGHTS.regular}
              renderLine={(position) => <UpNextReaders position={position} isTablet={isTablet} isLarge={isLarge} />}
            />
          </View>
        )}
        <Button
          label={t('next')}
          icon={isLarge ? 'play' : undefined}
          allowRepeat
          onPress={moveForward}
          style={[{ minHeight: height }, isTablet && styles.tabletNext, isLarge && styles.largeNext]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, padding: spacing.sm },
  progress: { height: 3, marginHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  readers: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  strip: { flex: 1 },
  stripText: { flex: 1, paddingLeft: spacing.xs },
  // Two rows fit the strip, so a long name does not move the page.
  phoneSpeaker: { lineHeight: 16 },
  tabletNext: { minWidth: 220 },
  largeNext: { flex: 1 },
});
