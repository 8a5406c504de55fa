import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function InlineError({ message, icon = 'alert-circle' }: { message: string; icon?: IconName }): ReactElement {
  // VoiceOver does not announce the `alert` role.
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <Icon name={icon} size={18} color={colors.danger} />
      <AppText variant="label" color={colors.danger} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
