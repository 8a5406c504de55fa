import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../providers/ServicesContext';
import { createMemberDraft } from '../rules/memberDraft';
import { normalizeName } from '../rules/names';
import { MAX_ACTIVE_MEMBERS } from '../services/family/memberStore';
import type { MemberInput } from '../types/records';
import { useNameValidation } from './useNameValidation';

export interface FamilySetupForm {
  familyName: string;
  familyNameError: string | null;
  members: MemberInput[];
  /** The member being typed. */
  draft: MemberInput;
  draftError: string | null;
  isDirty: boolean;
  changeFamilyName(name: string): void;
  changeDraft(draft: MemberInput): void;
  /** Returns false when the draft is invalid. */
  addDraft(): boolean;
  replaceMember(index: number, member: MemberInput): void;
  removeMember(index: number): void;
  /** Creates the family, with a draft that was typed but not added. */
  submitForm(): Promise<'created' | 'invalidFamilyName' | 'invalidDraft'>;
}

export function useFamilySetupForm(): FamilySetupForm {
  const { t } = useTranslation('family');
  const { families } = useServices();
  const { getFamilyNameError, getMemberNameError } = useNameValidation();
  const [familyName, setFamilyName] = useState('');
  const [familyNameError, setFamilyNameError] = useState<string | null>(null);
  const [members, setMembers] = useState<MemberInput[]>([]);
  const [draft, setDraft] = useState(() => createMemberDraft([]));
  const [draftError, setDraftError] = useState<string | null>(null);

  const draftName = normalizeName(draft.name);
  const membersWithDraft = draftName === '' ? members : [...members, { ...draft, name: draftName }];

  function validateDraft(): string | null {
    if (members.length >= MAX_ACTIVE_MEMBERS) return t('tooManyMembers', { maxCount: MAX_ACTIVE_MEMBERS });
    const otherNames = members.map(({ name }) => name);
    return getMemberNameError(draft.name, otherNames);
  }

  function validateMembers(): string | null {
    if (draftName !== '') return validateDraft();
    return members.length === 0 ? t('setup.noMembers') : null;
  }

  return {
    familyName,
    familyNameError,
    members,
    draft,
    draftError,
    isDirty: familyName !== '' || draft.name !== '' || members.length > 0,
    changeFamilyName(name) {
      setFamilyName(name);
      setFamilyNameError(null);
    },
    changeDraft(changedDraft) {
      setDraft(changedDraft);
      setDraftError(null);
    },
    addDraft() {
      const error = validateDraft();
      setDraftError(error);
      if (error) return false;
      setMembers(membersWithDraft);
      setDraft(createMemberDraft(membersWithDraft));
      return true;
    },
    replaceMember: (index, member) =>
      setMembers(members.map((other, otherIndex) => (otherIndex === index ? member : other))),
    removeMember: (index) => setMembers(members.filter((_, otherIndex) => otherIndex !== index)),
    async submitForm() {
      const otherNames = (await families.listFamilies()).map(({ name }) => name);
      const nameError = getFamilyNameError(familyName, otherNames);
      const membersError = validateMembers();
      setFamilyNameError(nameError);
      setDraftError(membersError);
      if (nameError) return 'invalidFamilyName';
      if (membersError) return 'invalidDraft';
      await families.createFamily({ name: familyName, members: membersWithDraft });
      return 'created';
    },
  };
}
