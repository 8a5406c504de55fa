import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { StatusArt } from './StatusArt';

/** At 100% text. Short lines keep a centered sentence balanced. */
const MAX_WIDTH = 380;

interface EmptyMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Keeps the picture small on a tablet, for a message above other content. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** An empty state: a picture, a sentence and the next action. */
export function EmptyMessage({ icon, title, message, action, isCompact, children }: EmptyMessageProps): ReactElement {
  const { isTablet, isShort, isLargeText, textScale } = useLayout();
  const compactArtSize = isShort || isLargeText ? 72 : 104;
  return (
    <View style={[styles.container, isShort && styles.shortContainer, { maxWidth: MAX_WIDTH * textScale }]}>
      <StatusArt icon={icon} size={isTablet && !isCompact ? 184 : compactArtSize} />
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
      icon="alert"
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
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  shortContainer: { gap: spacing.xs, paddingVertical: spacing.md },
  action: { marginTop: spacing.sm },
});
