// Imported by subpath: a font package's root would ship every weight.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { fonts } from '../constants/theme';

const FONT_TIMEOUT_MS = 2500;

const FONT_SOURCES = {
  [fonts.title]: SpaceGrotesk_700Bold,
  [fonts.body]: Inter_400Regular,
  [fonts.strong]: Inter_600SemiBold,
  [fonts.scripture]: Lora_400Regular,
  [fonts.scriptureItalic]: Lora_400Regular_Italic,
  [fonts.scriptureStrong]: Lora_600SemiBold,
  ...Ionicons.font,
};

/** Returns true once the fonts have loaded, failed or timed out. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (isLoaded) return;
    const timeoutId = setTimeout(() => setHasTimedOut(true), FONT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoaded]);
  return isLoaded || error !== null || hasTimedOut;
}
