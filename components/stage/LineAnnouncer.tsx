import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';
import { selectCurrentLine, useLiveReading } from '../../providers/liveReadingStore';
import { concealSensitiveLine } from '../../rules/stage/stageScript';
import { formatSpeaker } from './lineLabels';

/** Wraps the current line, and tells a screen reader each new line and its reader. */
export function LineAnnouncer({ isConcealing, ...viewProps }: ViewProps & { isConcealing?: boolean }): ReactElement {
  const { t } = useTranslation('stage');
  const currentLine = useLiveReading(selectCurrentLine);
  const line = isConcealing ? concealSensitiveLine(currentLine) : currentLine;
  const announcement = t('announcement', { speaker: formatSpeaker(t, line), text: line.text });
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
  // The web has only live regions. Android supports both mechanisms and would announce twice.
  return <View {...viewProps} aria-atomic aria-live={Platform.OS === 'web' ? 'polite' : 'off'} />;
}
