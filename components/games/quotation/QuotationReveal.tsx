import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { parseVerseRef } from '../../../rules/verseRef';
import type { QuotationRound } from '../../../types/games';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Entrance } from '../../ui/motion';
import { SceneImage } from '../../ui/SceneImage';
import { Prompt } from '../Prompt';
import { VerseQuote } from '../VerseQuote';

export function QuotationReveal({ round }: { round: QuotationRound }): ReactElement {
  const { t } = useTranslation('games');
  const { isWide, gutter, pieceScale } = useGameLayout();
  const isRight = round.chosenIndex === round.answerIndex;
  const color = isRight ? colors.success : colors.accent;
  return (
    <Entrance style={[styles.card, isWide && styles.row]}>
      <SceneImage bookId={parseVerseRef(round.verseRef).bookId} scene={round.scene} style={styles.picture} />
      <View style={[styles.text, { padding: gutter }, isWide && styles.sideText]}>
        <View style={styles.verdict}>
          <Icon name={isRight ? 'checkmark-circle' : 'close-circle'} size={24 * pieceScale} color={color} />
          <Prompt text={t(isRight ? 'quotation.right' : 'quotation.wrong')} color={color} />
        </View>
        <AppText variant="display" testID="speaker" style={{ fontSize: 26 * pieceScale }}>
          {t('quotation.speaker', { speaker: round.choices[round.answerIndex] })}
        </AppText>
        <AppText variant="overline">{round.storyTitle}</AppText>
        <VerseQuote verseRef={round.verseRef} />
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.lg, overflow: 'hidden', backgroundColor: colors.scriptPage },
  row: { flexDirection: 'row' },
  picture: { flexGrow: 1, minHeight: 190 },
  text: { justifyContent: 'center', gap: spacing.sm },
  sideText: { width: '48%' },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
