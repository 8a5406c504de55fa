import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ModalLayer } from './ModalLayer';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Put the main action first and the cancel action last. */
  actions: ButtonProps[];
  /** Called on Android's back button and Escape. */
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({ isOpen, title, message, actions, onClose, children }: DialogProps): ReactElement | null {
  const { isShort, isLargeText } = useLayout();
  if (!isOpen) return null;
  const maxWidth = isShort || isLargeText ? sizes.narrowContentWidth : sizes.dialogWidth;
  return (
    <ModalLayer label={title} onClose={onClose}>
      {/* Paper consumes VoiceOver's escape gesture, and passes it to `onDismiss`. */}
      <PaperDialog visible dismissable={false} onDismiss={onClose} style={[styles.dialog, { maxWidth }]}>
        <ScrollView
          contentContainerStyle={[styles.content, isShort && styles.compactContent]}
          keyboardShouldPersistTaps="handled"
        >
          {/* Takes the initial keyboard focus, so that a repeated Enter confirms nothing. */}
          <View tabIndex={-1} style={styles.title}>
            <AppText variant="title" role="heading" aria-level={2}>
              {title}
            </AppText>
          </View>
          {message ? <AppText color={colors.secondaryText}>{message}</AppText> : null}
          {children}
          <View style={[styles.actions, isShort && styles.actionRow]}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </PaperDialog>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxHeight: '92%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radii.lg,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  title: { outlineWidth: 0, outlineStyle: 'solid' },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  compactContent: { gap: spacing.sm, paddingBottom: spacing.lg },
  actionRow: { flexDirection: 'row-reverse', flexWrap: 'wrap', marginTop: 0 },
});
