import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LONG_TITLE_LENGTH = 18;

/** Goes Home when there is no history, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface TitleBarProps {
  title: string;
  overline?: string;
  /** Shows a Back button; usually `navigateBack`. */
  onBack?: () => unknown;
  trailing?: ReactNode;
}

export function TitleBar({ title, overline, onBack, trailing }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const { isTwoPane, isShort } = useLayout();
  const isLongTitle = title.length > LONG_TITLE_LENGTH;
  const isCompact = isShort || (!isTwoPane && (Boolean(onBack) || isLongTitle));
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
      <View style={styles.text}>
        {overline ? (
          <AppText variant="overline" maxScale={1.5}>
            {overline}
          </AppText>
        ) : null}
        <AppText variant={isCompact ? 'title' : 'display'} maxScale={isLongTitle ? 1.2 : undefined} role="heading">
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  text: { flex: 1 },
});
