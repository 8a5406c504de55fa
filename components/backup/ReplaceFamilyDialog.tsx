import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLayout } from '../../hooks/useLayout';
import type { FamilyOverview } from '../../types/backup';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { InlineError } from '../ui/InlineError';

function OverviewCard({ title, overview }: { title: string; overview: FamilyOverview }): ReactElement {
  const { t } = useTranslation('backup');
  const { textScale } = useLayout();
  const { formatDate } = useDateFormat();
  const { name, memberCount, chapterCount, points, lastReadDate } = overview;
  return (
    <Card accessible testID="family-overview" style={[styles.card, { flexBasis: 130 * textScale }]}>
      <AppText variant="overline">{title}</AppText>
      <AppText variant="heading">{name}</AppText>
      <AppText variant="caption">{t('replace.members', { count: memberCount })}</AppText>
      <AppText variant="caption">{t('replace.chapters', { count: chapterCount })}</AppText>
      <AppText variant="caption">{t('replace.points', { count: points })}</AppText>
      <AppText variant="caption">
        {lastReadDate ? t('replace.lastRead', { date: formatDate(lastReadDate) }) : t('replace.neverRead')}
      </AppText>
    </Card>
  );
}

interface ReplaceFamilyDialogProps {
  deviceOverview: FamilyOverview;
  fileOverview: FamilyOverview;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ReplaceFamilyDialog({
  deviceOverview,
  fileOverview,
  onConfirm,
  onClose,
}: ReplaceFamilyDialogProps): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  return (
    <Dialog
      isOpen
      title={t('replace.title', { name: deviceOverview.name })}
      message={t('replace.message')}
      onClose={onClose}
      actions={[
        { label: t('replace.confirm'), variant: 'danger', onPress: onConfirm },
        { label: t('common:cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <View style={styles.versions}>
        <OverviewCard title={t('replace.device')} overview={deviceOverview} />
        <OverviewCard title={t('replace.file')} overview={fileOverview} />
      </View>
      {fileOverview.points < deviceOverview.points && (
        <InlineError icon="warning" message={t('replace.olderWarning')} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.xs, padding: spacing.md },
});
