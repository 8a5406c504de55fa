import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { useMemberLabel } from '../../hooks/useMemberLabel';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import { MAX_ACTIVE_MEMBERS } from '../../services/family/memberStore';
import { hasErrorCode } from '../../services/serviceError';
import type { Member } from '../../types/records';
import { Avatar } from '../ui/Avatar';
import { CollapsibleRowGroup } from '../ui/CollapsibleRowGroup';
import { Icon } from '../ui/Icon';
import { InlineError } from '../ui/InlineError';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { ErrorMessage } from '../ui/StatusMessage';

export function FormerMembersSection(): ReactElement | null {
  const { t } = useTranslation(['settings', 'family']);
  const formatMemberLabel = useMemberLabel();
  const { members } = useServices();
  const familyId = useActiveFamily().family.id;
  const [restoreError, setRestoreError] = useState<string | null>(null);
  const {
    data = [],
    hasError,
    reload,
  } = useServiceQuery({
    key: [familyId],
    topics: ['family'],
    load: () => members.listMembers(familyId, { includeArchived: true }),
  });
  const formerMembers = data.filter(({ archived }) => archived);

  async function restoreMember({ id, name }: Member): Promise<void> {
    try {
      await members.restoreMember(id);
      setRestoreError(null);
    } catch (error) {
      if (hasErrorCode(error, 'invalidName')) setRestoreError(t('family.nameTaken', { name }));
      else if (hasErrorCode(error, 'tooManyMembers'))
        setRestoreError(t('family:tooManyMembers', { maxCount: MAX_ACTIVE_MEMBERS }));
      else throw error;
    }
  }

  if (hasError) return <ErrorMessage onRetry={reload} />;
  if (formerMembers.length === 0) return null;
  return (
    <Section title={t('family.formerTitle')}>
      {restoreError ? <InlineError message={restoreError} /> : null}
      <CollapsibleRowGroup>
        {formerMembers.map((member) => (
          <Row
            key={member.id}
            leading={<Avatar member={member} />}
            title={formatMemberLabel(member)}
            subtitle={t('family.restore')}
            trailing={<Icon name="arrow-undo-outline" color={colors.accent} />}
            aria-label={t('family.restoreMember', { name: member.name })}
            onPress={() => restoreMember(member)}
          />
        ))}
      </CollapsibleRowGroup>
    </Section>
  );
}
