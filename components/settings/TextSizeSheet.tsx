import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, getMemberColor, spacing } from '../../constants/theme';
import { useSettings } from '../../hooks/useServiceSnapshot';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '../../services/settingsService';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';

const STEP_PERCENT = 10;

/** The stepper is last in a bottom sheet, so it stays under the finger while the text above it resizes. */
export function TextSizeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const { settings } = useServices();
  const { textScale } = useSettings();
  const [member] = useActiveFamily().members;
  const percent = Math.round(textScale * 100);
  const savePercent = (value: number): Promise<void> => settings.updateSettings({ textScale: value / 100 });

  return (
    <Sheet isOpen title={t('textSize.title')} onClose={onClose}>
      <Card style={styles.preview}>
        <View style={styles.reader}>
          <Avatar member={member} size={28} />
          <AppText variant="label" color={getMemberColor(member.color)} style={styles.fill}>
            {member.name}
          </AppText>
        </View>
        <AppText variant="scripture">{t('textSize.preview')}</AppText>
      </Card>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          size={56}
          label={t('textSize.smaller')}
          allowRepeat
          disabled={textScale <= MIN_TEXT_SCALE}
          onPress={() => savePercent(percent - STEP_PERCENT)}
        />
        <View style={[styles.fill, styles.value]}>
          <LiveText variant="title" align="center" fixedScale={1}>
            {t('textSize.percent', { percent })}
          </LiveText>
          <View aria-hidden>
            <ProgressBar
              label={t('textSize.title')}
              progress={(textScale - MIN_TEXT_SCALE) / (MAX_TEXT_SCALE - MIN_TEXT_SCALE)}
            />
          </View>
        </View>
        <IconButton
          icon="add"
          size={56}
          label={t('textSize.larger')}
          allowRepeat
          disabled={textScale >= MAX_TEXT_SCALE}
          onPress={() => savePercent(percent + STEP_PERCENT)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 140,
    backgroundColor: colors.scriptPage,
    borderColor: colors.gold,
  },
  reader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  value: { gap: spacing.sm },
  fill: { flex: 1 },
});
