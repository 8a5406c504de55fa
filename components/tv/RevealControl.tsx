import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useLineTabIndex } from '../stage/LineBuffer';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function RevealControl({ onReveal }: { onReveal: () => void }): ReactElement {
  const { t } = useTranslation('tv');
  const tabIndex = useLineTabIndex();
  return (
    <View style={styles.control}>
      <Button variant="secondary" icon="eye" label={t('concealed.reveal')} tabIndex={tabIndex} onPress={onReveal} />
      <AppText variant="caption" color={colors.nightSecondaryText} maxScale={1.3}>
        {t('concealed.warning')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ control: { alignItems: 'flex-start', gap: spacing.sm } });
