import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { returnHome } from '../../hooks/navigation';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import type { Family } from '../../types/records';
import { ExportRow } from '../backup/ExportRow';
import { RowGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { IconBadge } from '../ui/IconBadge';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

function DeleteGroupDialog({ family: { id, name }, onClose }: { family: Family; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'backup', 'common']);
  const { families } = useServices();
  return (
    <Dialog
      isOpen
      title={t('groups.deleteTitle', { name })}
      message={t('groups.deleteMessage')}
      onClose={onClose}
      actions={[
        { label: t('groups.confirmDelete'), variant: 'danger', onPress: () => families.deleteFamily(id).then(onClose) },
        { label: t('common:cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <RowGroup>
        <ExportRow familyId={id} title={t('backup:export.first', { name })} />
      </RowGroup>
    </Dialog>
  );
}

function GroupRow({ family: { id, name } }: { family: Family }): ReactElement {
  const { t } = useTranslation('settings');
  const { families } = useServices();
  const isActive = useActiveFamily().family.id === id;
  if (isActive) {
    const badge = <IconBadge icon="checkmark" color={colors.success} backgroundColor={colors.successTint} />;
    return <Row leading={badge} title={name} subtitle={t('groups.current')} style={styles.fill} />;
  }
  return (
    <Row
      icon="swap-horizontal"
      title={name}
      subtitle={t('groups.switchHint')}
      aria-label={t('groups.switchTo', { name })}
      trailing={null}
      onPress={() => families.switchFamily(id).then(returnHome)}
      style={styles.fill}
    />
  );
}

export function GroupsSection({ families }: { families: readonly Family[] }): ReactElement {
  const { t } = useTranslation('settings');
  const [familyToDelete, setFamilyToDelete] = useState<Family | null>(null);
  return (
    <Section title={t('groups.title')}>
      <RowGroup>
        {families.map((family) => (
          <View key={family.id} style={styles.group}>
            <GroupRow family={family} />
            {families.length > 1 && (
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={t('groups.delete', { name: family.name })}
                onPress={() => setFamilyToDelete(family)}
              />
            )}
          </View>
        ))}
        <Row
          icon="people-outline"
          title={t('groups.add')}
          subtitle={t('groups.addHint')}
          onPress={() => router.push('/new-group')}
        />
      </RowGroup>
      {familyToDelete && <DeleteGroupDialog family={familyToDelete} onClose={() => setFamilyToDelete(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  fill: { flex: 1 },
});
