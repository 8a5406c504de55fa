import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import type { CastEditor } from '../../hooks/useCastEditor';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import { listIds } from '../../rules/casting';
import { toggleId } from '../../rules/casting/draft';
import { createMemberDraft } from '../../rules/memberDraft';
import { MemberEditorSheet } from '../family/MemberEditorSheet';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { ReaderGrid } from './ReaderGrid';

const MIN_BULK_ACTION_COUNT = 7;

/** Marks members present or absent, and adds and removes guests. */
export function Attendance({ editor: { setup, updateSetup } }: { editor: CastEditor }): ReactElement {
  const { t } = useTranslation(['casting', 'family']);
  const { adapters } = useServices();
  const { members } = useActiveFamily();
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const { memberIds, guests } = setup;
  const people = [...members, ...guests];
  const areAllPresent = memberIds.length === members.length;

  return (
    <>
      {members.length >= MIN_BULK_ACTION_COUNT && (
        <Button
          variant="secondary"
          label={t(areAllPresent ? 'attendance.markAllAway' : 'attendance.markAllHere')}
          onPress={() => updateSetup({ memberIds: areAllPresent ? [] : listIds(members) })}
        />
      )}
      <ReaderGrid
        people={members}
        getOptionProps={(member) => {
          const isPresent = memberIds.includes(member.id);
          return {
            role: 'checkbox',
            isSelected: isPresent,
            titleColor: isPresent ? colors.ink : colors.secondaryText,
            subtitle: isPresent ? t(`family:levels.${member.level}`) : t('attendance.awayLabel'),
            leading: <Avatar member={member} size={36} style={!isPresent && styles.absent} />,
            onPress: () => updateSetup({ memberIds: toggleId(memberIds, member.id) }),
          };
        }}
      />
      {guests.length > 0 && (
        <RowGroup>
          {guests.map((guest) => (
            <Row
              key={guest.id}
              title={guest.name}
              subtitle={t('attendance.guest', { level: t(`family:levels.${guest.level}`) })}
              leading={<Avatar member={guest} size={36} />}
              trailing={
                <IconButton
                  variant="plain"
                  icon="close"
                  label={t('attendance.removeGuest', { name: guest.name })}
                  onPress={() => updateSetup({ guests: guests.filter(({ id }) => id !== guest.id) })}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('attendance.addGuest')}
        onPress={() => setIsAddingGuest(true)}
      />
      {isAddingGuest && (
        <MemberEditorSheet
          title={t('attendance.addGuest')}
          nameLabel={t('attendance.guestName')}
          saveLabel={t('attendance.saveGuest')}
          initialMember={createMemberDraft(people)}
          otherNames={people.map(({ name }) => name)}
          onSave={(guest) => updateSetup({ guests: [...guests, { ...guest, id: adapters.crypto.createId() }] })}
          onClose={() => setIsAddingGuest(false)}
        >
          <AppText variant="caption" align="center">
            {t('attendance.guestHint')}
          </AppText>
        </MemberEditorSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ absent: { opacity: 0.35 } });
