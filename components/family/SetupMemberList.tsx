import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import type { FamilySetupForm } from '../../hooks/useFamilySetupForm';
import { Button } from '../ui/Button';
import { MemberChip } from '../ui/MemberChip';
import { Entrance } from '../ui/motion';
import { Touchable } from '../ui/Touchable';
import { MemberEditorSheet } from './MemberEditorSheet';

/** The members added so far. Tapping one opens its editor. */
export function SetupMemberList({ form }: { form: FamilySetupForm }): ReactElement {
  const { t } = useTranslation('family');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { members } = form;

  function removeMember(index: number): void {
    setEditedIndex(null);
    form.removeMember(index);
  }

  return (
    <View style={styles.list}>
      {members.map((member, index) => (
        <Entrance key={member.name} effect="zoom" style={styles.item}>
          <Touchable
            aria-label={t('editMember', { name: member.name })}
            onPress={() => setEditedIndex(index)}
            style={styles.target}
          >
            <MemberChip member={member} />
          </Touchable>
        </Entrance>
      ))}
      {editedIndex !== null && (
        <MemberEditorSheet
          title={t('editMember', { name: members[editedIndex].name })}
          initialMember={members[editedIndex]}
          otherNames={members.filter((_, index) => index !== editedIndex).map(({ name }) => name)}
          onSave={(member) => form.replaceMember(editedIndex, member)}
          onClose={() => setEditedIndex(null)}
        >
          <Button
            variant="text"
            icon="trash-outline"
            label={t('removeMember')}
            onPress={() => removeMember(editedIndex)}
          />
        </MemberEditorSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  item: { maxWidth: '100%' },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
});
