import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGameLayout } from '../../hooks/useGameLayout';
import { useVerse } from '../../hooks/useVerse';
import { ScriptureText } from '../stage/ScriptureText';
import { useTvMetrics } from '../tv/TvSurface';
import { TvText } from '../tv/TvText';
import { AppText } from '../ui/AppText';
import { Entrance } from '../ui/motion';
import { SceneImage } from '../ui/SceneImage';

interface RevealProps {
  answer: string;
  verseRef: string;
}

/** An answer with its scene and verse. `children` come before the answer. */
export function RevealCard({ answer, verseRef, children }: PropsWithChildren<RevealProps>): ReactElement | null {
  const { isWide, isTablet, gutter, pieceScale } = useGameLayout();
  const verse = useVerse(verseRef);
  useAnnouncement(answer);
  if (!verse) return null;
  return (
    <Entrance style={[styles.card, isWide && styles.row]}>
      <SceneImage bookId={verse.bookId} scene={verse.scene} style={styles.picture} />
      <View
        style={[styles.text, { padding: gutter * pieceScale, gap: spacing.sm * pieceScale }, isWide && styles.sideText]}
      >
        {children}
        <AppText
          variant="display"
          maxScale={isTablet ? 1.3 : 1.7}
          testID="revealed-answer"
          style={{ fontSize: isTablet ? 44 : 24 }}
        >
          {answer}
        </AppText>
        <AppText variant={isTablet ? 'strong' : 'label'} color={colors.goldText} testID="verse-reference">
          {verse.reference}
        </AppText>
        <ScriptureText text={verse.text} fontFamily={fonts.scripture} fontSize={isTablet ? 23 : 16} />
      </View>
    </Entrance>
  );
}

export function TvRevealCard({ answer, verseRef, question }: RevealProps & { question: string }): ReactElement {
  const { scale } = useTvMetrics();
  const verse = useVerse(verseRef);
  return (
    <View style={[styles.card, styles.row, styles.tvCard]}>
      <View style={styles.picture}>
        {verse && <SceneImage bookId={verse.bookId} scene={verse.scene} style={StyleSheet.absoluteFill} />}
      </View>
      <View style={[styles.text, styles.sideText, { padding: 40 * scale, gap: 16 * scale }]}>
        <TvText variant="strong" fontSize={30} color={colors.secondaryText} numberOfLines={3}>
          {question}
        </TvText>
        <TvText variant="display" fontSize={60} color={colors.success} testID="revealed-answer">
          {answer}
        </TvText>
        <TvText variant="strong" fontSize={28} color={colors.goldText}>
          {verse?.reference}
        </TvText>
        <TvText variant="scripture" fontSize={34} color={colors.ink} numberOfLines={7}>
          {verse?.text}
        </TvText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.lg, overflow: 'hidden', backgroundColor: colors.scriptPage },
  tvCard: { flexBasis: 0 },
  row: { flexDirection: 'row' },
  picture: { flexGrow: 1, minHeight: 150 },
  text: { justifyContent: 'center', gap: spacing.sm },
  sideText: { width: '50%' },
});
