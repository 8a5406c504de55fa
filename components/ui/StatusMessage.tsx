import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface EmptyMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** An empty state: an icon, a sentence and the next action. */
export function EmptyMessage({ icon, title, message, action, children }: EmptyMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={72} />
      <AppText variant="title" align="center" role="heading" aria-level={2}>
        {title}
      </AppText>
      {message ? (
        <AppText color={colors.secondaryText} align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

interface ErrorMessageProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

/** The error state of a screen whose data did not load. */
export function ErrorMessage({ title, message, onRetry }: ErrorMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyMessage
      icon="alert-circle-outline"
      title={title ?? t('loadFailure.title')}
      message={message ?? t('loadFailure.message')}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  action: { marginTop: spacing.sm },
});
