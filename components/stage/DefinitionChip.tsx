import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { StageLine } from '../../types/stage';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useLineTabIndex } from './LineBuffer';
import { useOpenOverlay } from './overlayContext';

export function DefinitionChip({ entry }: { entry: StageLine['definitions'][number] }): ReactElement {
  const { t } = useTranslation('stage');
  const openOverlay = useOpenOverlay();
  const tabIndex = useLineTabIndex();
  return (
    <Touchable
      feedback="highlight"
      aria-label={t('define', { word: entry.word })}
      tabIndex={tabIndex}
      onPress={() => openOverlay({ kind: 'definition', entry })}
      style={styles.chip}
    >
      <Icon name="help-circle" size={20} color={colors.goldText} />
      <AppText variant="label" maxScale={1.5} style={styles.label}>
        {entry.word}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
});
