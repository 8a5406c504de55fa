import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNameValidation } from '../../hooks/useNameValidation';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import { DiscardChangesDialog } from '../family/DiscardChangesDialog';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { NightSky } from '../ui/NightSky';
import { TextField } from '../ui/TextField';

function RenameFamilyDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'family', 'common']);
  const { families } = useServices();
  const { family } = useActiveFamily();
  const { getFamilyNameError } = useNameValidation();
  const [name, setName] = useState(family.name);
  const [nameError, setNameError] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const saveName = usePressGuard(async () => {
    const otherFamilies = (await families.listFamilies()).filter(({ id }) => id !== family.id);
    const error = getFamilyNameError(
      name,
      otherFamilies.map((other) => other.name),
    );
    setNameError(error);
    if (error) return;
    await families.updateFamily(family.id, { name });
    onClose();
  });

  function changeName(changedName: string): void {
    setName(changedName);
    setNameError(null);
  }

  return (
    <Dialog
      isOpen
      title={t('family.rename')}
      onClose={name === family.name ? onClose : () => setIsConfirmingDiscard(true)}
      actions={[
        { label: t('common:save'), onPress: saveName },
        { label: t('common:cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <TextField
        label={t('family:familyName.label')}
        value={name}
        error={nameError}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
      <DiscardChangesDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Dialog>
  );
}

export function FamilyBanner(): ReactElement {
  const { t } = useTranslation('settings');
  const { family, members } = useActiveFamily();
  const { isLargeText } = useLayout();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <View style={styles.banner}>
      <NightSky hasStars={!isLargeText} />
      <View style={styles.text}>
        <AppText variant="title" color={colors.nightText} maxScale={1.3}>
          {family.name}
        </AppText>
        <AppText variant="caption" color={colors.nightSecondaryText}>
          {t('family.memberCount', { count: members.length })}
        </AppText>
      </View>
      <IconButton
        variant="night"
        icon="create-outline"
        label={t('family.rename')}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && <RenameFamilyDialog onClose={() => setIsRenaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.night,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});
