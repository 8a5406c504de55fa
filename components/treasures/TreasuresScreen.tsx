import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useTreasureEntries } from '../../hooks/useTreasureEntries';
import { countTreasures, type TreasureEntry } from '../../rules/treasureCollection';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { ErrorMessage } from '../ui/StatusMessage';
import { TitleBar } from '../ui/TitleBar';
import { TreasureBrowser, TreasureBrowserSkeleton, type TreasureParams } from './TreasureBrowser';

function TreasureCount({ entries }: { entries: TreasureEntry[] }): ReactElement {
  const { t } = useTranslation('treasures');
  const { isLargeText } = useLayout();
  const counts = countTreasures(entries);
  return (
    <View accessible role="status" aria-label={t('countLabel', counts)} style={styles.count}>
      {!isLargeText && <Icon name="diamond" size={16} color={colors.goldText} />}
      <AppText variant="heading" color={colors.goldText} maxScale={1.1}>
        {t('count', counts)}
      </AppText>
    </View>
  );
}

export function TreasuresScreen(params: TreasureParams): ReactElement {
  const { t } = useTranslation(['treasures', 'common']);
  const { data: entries, hasError, reload } = useTreasureEntries();
  const fallback = hasError ? <ErrorMessage onRetry={reload} /> : <TreasureBrowserSkeleton />;
  const header = (
    <TitleBar
      overline={t('overline')}
      title={t('common:screens.treasures')}
      trailing={entries && <TreasureCount entries={entries} />}
    />
  );
  return (
    <Screen hasTabBar isScrollable={false} header={header}>
      {entries ? <TreasureBrowser entries={entries} {...params} /> : fallback}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.goldTint,
  },
});
