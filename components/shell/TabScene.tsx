import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** A device detaches an inactive tab. A browser only covers it, which would leave its controls in the tab order. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && Platform.OS === 'web' && styles.hidden]}>{children}</View>;
}

// `display: 'none'` would discard the layout, which a device keeps.
const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { visibility: 'hidden' } });
