import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, fonts, spacing } from '../../constants/theme';
import { useGameLayout } from '../../hooks/useGameLayout';
import { useVerse } from '../../hooks/useVerse';
import { ScriptureText } from '../stage/ScriptureText';
import { AppText } from '../ui/AppText';

export function VerseQuote({ verseRef }: { verseRef: string }): ReactElement {
  const { isTablet } = useGameLayout();
  const { reference, text } = useVerse(verseRef);
  return (
    <View style={{ gap: spacing.xs }}>
      <AppText variant="label" color={colors.goldText} testID="verse-reference">
        {reference}
      </AppText>
      {text !== '' && <ScriptureText text={text} fontFamily={fonts.scripture} fontSize={isTablet ? 19 : 16} />}
    </View>
  );
}
