import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { InlineError } from '../ui/InlineError';
import { ProgressBar } from '../ui/ProgressBar';

// These are shown under a row, not in a dialog: iOS cannot present a picker while a modal is still appearing.

export function TransferProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  return (
    <View style={styles.status}>
      <AppText variant="caption" aria-hidden>
        {label}
      </AppText>
      <ProgressBar label={label} progress={fraction} />
    </View>
  );
}

export function TransferSuccess({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="status" style={[styles.status, styles.row]}>
      <Icon name="checkmark-circle" size={18} color={colors.success} />
      <AppText variant="label" color={colors.success} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

export function TransferFailure({ message, note }: { message: string; note?: string }): ReactElement {
  return (
    <View style={styles.status}>
      <InlineError message={message} />
      {note ? <AppText variant="caption">{note}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
