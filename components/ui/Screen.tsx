import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Pass `false` when the children scroll themselves. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  /** Limits a single column to a readable width. */
  isNarrow?: boolean;
  /** Covers the page color, under the system bars too. */
  backdrop?: ReactNode;
  /** A new value remounts the content, scrolled to its top. */
  scrollKey?: string;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar,
  isNarrow,
  backdrop,
  scrollKey,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gutter, isShort } = useLayout();
  const maxWidth = isNarrow ? sizes.narrowContentWidth : sizes.wideContentWidth;
  const columnStyle = [styles.column, { maxWidth, paddingHorizontal: gutter }];
  const topStyle = { paddingTop: isShort ? spacing.sm : gutter };
  const contentStyle = [columnStyle, styles.content, !header && topStyle];
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {backdrop}
      <View style={[styles.fill, safeAreaStyle]}>
        {header && <View style={[columnStyle, topStyle, styles.header]}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            key={scrollKey}
            contentContainerStyle={[contentStyle, styles.scrollContent]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.fill]}>{children}</View>
        )}
        {footer && <View style={[columnStyle, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: { paddingBottom: spacing.md },
  content: { gap: spacing.lg },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
