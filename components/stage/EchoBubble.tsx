import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, spacing } from '../../constants/theme';
import type { StageLine } from '../../types/stage';
import { AppText } from '../ui/AppText';
import { Entrance } from '../ui/motion';
import { useIsLinePainted } from './LineBuffer';
import { formatParticipants, formatReaders } from './lineLabels';
import { SpeakerAvatar } from './SpeakerAvatar';

interface EchoBubbleProps {
  line: StageLine;
  echo: NonNullable<StageLine['echo']>;
  /** Sizes the bubble for the TV. Without it, the text follows the text size setting. */
  fixedScale?: number;
}

/** The words that a child who cannot read says after the reader, as a speech bubble from the child's avatar. */
export function EchoBubble({ line, echo, fixedScale }: EchoBubbleProps): ReactElement {
  const { t } = useTranslation('stage');
  const isLinePainted = useIsLinePainted();
  const scale = fixedScale ?? 1;
  const bubbleStyle = {
    borderRadius: radii.lg * scale,
    borderWidth: 2 * scale,
    paddingHorizontal: spacing.lg * scale,
    paddingVertical: spacing.sm * scale,
  };
  return (
    <Entrance effect="zoom" isPaused={!isLinePainted} style={[styles.row, { gap: spacing.xs * scale }]}>
      <SpeakerAvatar readers={echo.readers} size={40 * scale} />
      <View style={[styles.bubble, bubbleStyle]}>
        <AppText variant="label" color={colors.goldText} fixedScale={fixedScale} maxScale={1.4}>
          {t('echo', { name: formatParticipants(t, echo.readers), reader: formatReaders(t, line) })}
        </AppText>
        <AppText variant="title" fixedScale={fixedScale} style={styles.words}>
          “{echo.text}”
        </AppText>
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  bubble: {
    flexShrink: 1,
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.gold,
    backgroundColor: colors.goldTint,
  },
  words: { fontFamily: fonts.scriptureStrong, fontSize: 21 },
});
