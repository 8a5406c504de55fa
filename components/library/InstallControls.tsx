import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useServices } from '../../providers/ServicesContext';
import type { BookPack, InstallErrorCode, InstallProgress } from '../../types/library';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { InlineError } from '../ui/InlineError';
import { ProgressBar } from '../ui/ProgressBar';

function getActionKey(book: BookPack): 'common:cancel' | 'retry' | 'get' | 'update' | null {
  if (book.progress) return 'common:cancel';
  if (book.status === 'failed') return 'retry';
  if (book.status !== 'installed') return 'get';
  return book.hasUpdate ? 'update' : null;
}

type InstallButtonProps = { book: BookPack } & Pick<ButtonProps, 'variant' | 'size' | 'style'>;

/** Get, Cancel, Retry or Update. It is one button, so that its guard keeps a double tap on Get from canceling. */
export function InstallButton({
  book,
  variant = 'secondary',
  ...buttonProps
}: InstallButtonProps): ReactElement | null {
  const { t } = useTranslation(['library', 'common']);
  const { library } = useServices();
  const actionKey = getActionKey(book);
  if (!actionKey) return null;

  function toggleInstall(): void {
    if (book.progress) library.cancelInstall(book.bookId);
    else void library.installBook(book.bookId);
  }

  const label = t(actionKey);
  return (
    <Button
      {...buttonProps}
      variant={book.progress ? 'secondary' : variant}
      label={label}
      aria-label={t('bookAction', { action: label, book: book.title })}
      onPress={toggleInstall}
    />
  );
}

export function InstallProgressBar({ progress }: { progress: InstallProgress }): ReactElement {
  const { t } = useTranslation('library');
  const label = t(`phases.${progress.phase}`, { percent: Math.round(progress.fraction * 100) });
  return (
    <View style={styles.stack}>
      <AppText variant="caption" aria-hidden>
        {label}
      </AppText>
      <ProgressBar progress={progress.fraction} label={label} color={colors.lapis} />
    </View>
  );
}

export function InstallFailure({ errorCode }: { errorCode: InstallErrorCode }): ReactElement {
  const { t } = useTranslation('library');
  if (errorCode === 'offline') return <InlineError icon="cloud-offline-outline" message={t('offline')} />;
  return (
    <View style={styles.stack}>
      <InlineError message={t('installFailed')} />
      <AppText variant="caption">{t(`failureHints.${errorCode}`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.xs } });
