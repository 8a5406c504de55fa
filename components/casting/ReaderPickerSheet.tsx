import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CastEditor } from '../../hooks/useCastEditor';
import { getChapterRoleName } from '../../rules/casting';
import { toggleId } from '../../rules/casting/draft';
import type { RoleAssignment } from '../../types/casting';
import type { Role } from '../../types/pack';
import type { Participant } from '../../types/records';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { ReaderGrid, ReaderOption } from './ReaderGrid';

interface ReaderPickerSheetProps {
  role: Role;
  editor: CastEditor;
  onClose: () => void;
}

/** One tap picks a reader and closes the sheet, unless "Choose several" is on. Mount it to open it. */
export function ReaderPickerSheet({ role, editor, onClose }: ReaderPickerSheetProps): ReactElement {
  const { t } = useTranslation(['casting', 'family', 'common']);
  const [isMultiSelect, setIsMultiSelect] = useState(false);
  const { script, readers } = editor.input;
  const { cast } = editor.setup;

  function listReaderIds(roleId: string): string[] {
    const assignment = cast[roleId];
    return Array.isArray(assignment) ? assignment : [];
  }

  function describeReader({ id, level }: Participant): string {
    const heldParts = editor.parts.filter((part) => listReaderIds(part.role.id).includes(id));
    if (heldParts.length > 0) return heldParts.map((part) => getChapterRoleName(script, part.role)).join(', ');
    return level === 'beginner' || level === 'nonReader' ? t(`family:levels.${level}`) : t('picker.noPart');
  }

  function assignAndClose(assignment: RoleAssignment): void {
    editor.assignRole(role.id, assignment);
    onClose();
  }

  const selectedIds = listReaderIds(role.id);
  return (
    <Sheet isOpen title={t('picker.title', { role: getChapterRoleName(script, role) })} onClose={onClose}>
      {readers.length > 1 && (
        <RowGroup>
          <SwitchRow
            title={t('picker.several')}
            subtitle={t('picker.severalHint')}
            value={isMultiSelect}
            onValueChange={setIsMultiSelect}
          />
        </RowGroup>
      )}
      {readers.length > 1 && !isMultiSelect && (
        <ReaderOption
          title={t('roles.everyone')}
          subtitle={t('picker.everyoneHint')}
          leading={<IconBadge icon="people" size={36} />}
          isSelected={cast[role.id] === 'everyone'}
          onPress={() => assignAndClose('everyone')}
        />
      )}
      <ReaderGrid
        people={readers}
        getOptionProps={(reader) => ({
          role: isMultiSelect ? 'checkbox' : 'button',
          subtitle: describeReader(reader),
          isSelected: selectedIds.includes(reader.id),
          onPress: () =>
            isMultiSelect ? editor.assignRole(role.id, toggleId(selectedIds, reader.id)) : assignAndClose([reader.id]),
        })}
      />
      {isMultiSelect && <Button size="large" label={t('common:done')} onPress={onClose} />}
    </Sheet>
  );
}
