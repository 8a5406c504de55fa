import { useIsFocused } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** A device detaches an inactive tab. A browser only covers it, which would leave its controls in the tab order. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  const inactiveStyle = wasFocused ? styles.detached : styles.preloaded;
  return <View style={[styles.scene, !isFocused && Platform.OS === 'web' && inactiveStyle]}>{children}</View>;
}

// `display: 'none'` would discard the layout, which a device keeps. A preloaded tab has yet to be laid out.
const styles = StyleSheet.create({
  scene: { flex: 1 },
  preloaded: { visibility: 'hidden' },
  detached: { contentVisibility: 'hidden' } as ViewStyle,
});
