import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useNameValidation } from '../../hooks/useNameValidation';
import { usePressGuard } from '../../hooks/usePressGuard';
import { normalizeName } from '../../rules/names';
import type { MemberInput } from '../../types/records';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { MemberFields } from './MemberFields';

interface MemberEditorSheetProps {
  title: string;
  nameLabel?: string;
  saveLabel?: string;
  /** An existing member, or the result of `createMemberDraft`. */
  initialMember: MemberInput;
  otherNames: readonly string[];
  /** The sheet closes once this resolves. If it rejects, the sheet stays open with the edits. */
  onSave: (member: MemberInput) => unknown;
  onClose: () => void;
  /** Further actions, shown under Save. */
  children?: ReactNode;
}

/** Mount it to open it. It asks before discarding edits. */
export function MemberEditorSheet({
  title,
  nameLabel,
  saveLabel,
  initialMember,
  otherNames,
  onSave,
  onClose,
  children,
}: MemberEditorSheetProps): ReactElement {
  const { t } = useTranslation(['family', 'common']);
  const { getMemberNameError } = useNameValidation();
  const nameInputRef = useRef<TextInput>(null);
  const { name, color, avatar, level } = initialMember;
  const initialFields = { name, color, avatar, level };
  const [member, setMember] = useState(initialFields);
  const [nameError, setNameError] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isDirty = !shallow(member, initialFields);

  const saveMember = usePressGuard(async () => {
    const error = getMemberNameError(member.name, otherNames);
    setNameError(error);
    if (error) return nameInputRef.current?.focus();
    await onSave({ ...member, name: normalizeName(member.name) });
    onClose();
  });

  function changeMember(changedMember: MemberInput): void {
    setMember(changedMember);
    setNameError(null);
  }

  return (
    <Sheet
      isOpen
      title={title}
      canSwipeToClose={!isDirty}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <MemberFields
        member={member}
        nameLabel={nameLabel}
        nameError={nameError}
        nameInputRef={nameInputRef}
        onChange={changeMember}
        onSubmit={saveMember}
      />
      <Button size="large" label={saveLabel ?? t('common:save')} onPress={saveMember} />
      {children}
      <DiscardChangesDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
