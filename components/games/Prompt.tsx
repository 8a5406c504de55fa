import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { colors } from '../../constants/theme';
import { useGameLayout } from '../../hooks/useGameLayout';
import { AppText } from '../ui/AppText';

/** Says what to do next or what just happened, to a screen reader too. */
export function Prompt({ text, color = colors.nightText }: { text: string; color?: string }): ReactElement {
  const { pieceScale } = useGameLayout();
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <AppText
      variant="heading"
      align="center"
      color={color}
      maxScale={1.5}
      aria-live={Platform.OS === 'web' ? 'polite' : 'off'}
      style={{ fontSize: 18 * pieceScale }}
    >
      {text}
    </AppText>
  );
}
