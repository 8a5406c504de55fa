import { type ReactElement } from 'react';
import { colors } from '../../constants/theme';
import { ANNOUNCED_LIVE_REGION, useAnnouncement } from '../../hooks/useAnnouncement';
import { useGameLayout } from '../../hooks/useGameLayout';
import { AppText } from '../ui/AppText';

interface PromptProps {
  text: string;
  /** Replaces `text` for a screen reader, to add what the rest of the screen shows. */
  announcement?: string;
  /** A new value repeats the announcement. */
  eventKey?: number;
  color?: string;
}

/** Says what to do next or what just happened, to a screen reader too. */
export function Prompt({ text, announcement = text, eventKey, color = colors.nightText }: PromptProps): ReactElement {
  const { pieceScale, isShort } = useGameLayout();
  useAnnouncement(announcement, eventKey);
  return (
    <AppText
      variant="heading"
      align="center"
      color={color}
      maxScale={isShort ? 1.25 : 1.5}
      aria-live={ANNOUNCED_LIVE_REGION}
      style={{ fontSize: 18 * pieceScale }}
    >
      {text}
    </AppText>
  );
}
