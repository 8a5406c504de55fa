import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../providers/ServicesContext';

/** The `aria-live` of a view whose text is announced. The web has only live regions; Android would speak twice. */
export const ANNOUNCED_LIVE_REGION = Platform.OS === 'web' ? 'polite' : 'off';

/** Tells a screen reader `message` on mount, and whenever `message` or `eventKey` changes. */
export function useAnnouncement(message: string | null, eventKey?: number): void {
  const { accessibility } = useServices().adapters;
  useEffect(() => {
    if (message) accessibility.announce(message);
  }, [accessibility, eventKey, message]);
}

/** Tells a screen reader `message` whenever it changes, but not on mount. */
export function useChangeAnnouncement(message: string): void {
  const { accessibility } = useServices().adapters;
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) accessibility.announce(message);
    previousMessage.current = message;
  }, [accessibility, message]);
}
