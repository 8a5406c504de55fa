import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, spacing } from '../../constants/theme';

/** The buttons under a scrolling form. Its hairline marks the edge that the form scrolls behind. */
export function ActionBar({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.bar, style]} />;
}

const styles = StyleSheet.create({ bar: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.hairline } });
