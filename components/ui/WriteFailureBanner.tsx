import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants/theme';
import { useIsLayerCovered } from '../../providers/layerStore';
import { dismissWriteFailure, reportWriteFailure, useWriteFailureStore } from '../../providers/writeFailureStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { InlineError } from './InlineError';

async function retryWrite(retry: () => unknown): Promise<void> {
  dismissWriteFailure();
  try {
    await retry();
  } catch (error) {
    reportWriteFailure(error, retry);
  }
}

export function WriteFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const failure = useWriteFailureStore((state) => state.failure);
  if (!failure) return null;

  const { retry } = failure;
  return (
    <View style={[styles.overlay, { top: insets.top }]}>
      <Card style={styles.banner}>
        <InlineError message={t('writeFailure.title')} />
        <AppText variant="caption">{t('writeFailure.message')}</AppText>
        <View style={styles.actions}>
          <Button variant="text" label={t('dismiss')} onPress={dismissWriteFailure} />
          {retry && <Button label={t('retry')} onPress={() => retryWrite(retry)} />}
        </View>
      </Card>
    </View>
  );
}

/** A modal is a separate native window, so it shows the banner in place of the root's. */
export function RootWriteFailureBanner(): ReactElement | null {
  return useIsLayerCovered() ? null : <WriteFailureBanner />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    borderColor: colors.danger,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
