import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import { createMemberDraft } from '../../rules/memberDraft';
import { MAX_ACTIVE_MEMBERS } from '../../services/family/memberStore';
import { MemberEditorSheet } from '../family/MemberEditorSheet';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { CollapsibleRowGroup } from '../ui/CollapsibleRowGroup';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { FamilyBanner } from './FamilyBanner';
import { RemoveMemberButton } from './RemoveMemberButton';

export function FamilySection(): ReactElement {
  const { t } = useTranslation(['settings', 'family']);
  const { isLargeText } = useLayout();
  const services = useServices();
  const { family, members } = useActiveFamily();
  const [isAdding, setIsAdding] = useState(false);
  const [editedMemberId, setEditedMemberId] = useState<string | null>(null);
  const editedMember = members.find(({ id }) => id === editedMemberId);
  const otherNames = members.filter((member) => member !== editedMember).map(({ name }) => name);
  const closeEditor = (): void => setEditedMemberId(null);

  return (
    <Section title={t('family.title')}>
      <FamilyBanner />
      <CollapsibleRowGroup>
        {members.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar member={member} />}
            title={member.name}
            subtitle={t(`family:levels.${member.level}`)}
            trailing={isLargeText ? null : undefined}
            aria-label={t('family:editMember', { name: member.name })}
            onPress={() => setEditedMemberId(member.id)}
          />
        ))}
      </CollapsibleRowGroup>
      {members.length < MAX_ACTIVE_MEMBERS ? (
        <Button
          variant="secondary"
          icon="add"
          color={colors.accent}
          label={t('family:addMember')}
          onPress={() => setIsAdding(true)}
        />
      ) : (
        <AppText variant="caption">{t('family:tooManyMembers', { maxCount: MAX_ACTIVE_MEMBERS })}</AppText>
      )}
      {isAdding && (
        <MemberEditorSheet
          title={t('family:addMember')}
          initialMember={createMemberDraft(members)}
          otherNames={otherNames}
          onSave={(member) => services.members.addMember(family.id, member)}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedMember && (
        <MemberEditorSheet
          title={t('family:editMember', { name: editedMember.name })}
          initialMember={editedMember}
          otherNames={otherNames}
          onSave={(member) => services.members.updateMember(editedMember.id, member)}
          onClose={closeEditor}
        >
          {members.length > 1 ? (
            <RemoveMemberButton member={editedMember} onRemoved={closeEditor} />
          ) : (
            <AppText variant="caption" align="center">
              {t('family.lastMember', { name: editedMember.name })}
            </AppText>
          )}
        </MemberEditorSheet>
      )}
    </Section>
  );
}
