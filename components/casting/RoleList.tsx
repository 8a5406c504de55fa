import { useState, type ReactElement } from 'react';
import type { CastEditor } from '../../hooks/useCastEditor';
import type { Role } from '../../types/pack';
import { RowGroup } from '../ui/Card';
import { ReaderPickerSheet } from './ReaderPickerSheet';
import { RoleRow } from './RoleRow';

export function RoleList({ editor }: { editor: CastEditor }): ReactElement {
  const [editedRole, setEditedRole] = useState<Role | null>(null);
  return (
    <>
      <RowGroup>
        {editor.parts.map((part) => (
          <RoleRow key={part.role.id} part={part} editor={editor} onPress={() => setEditedRole(part.role)} />
        ))}
      </RowGroup>
      {editedRole && <ReaderPickerSheet role={editedRole} editor={editor} onClose={() => setEditedRole(null)} />}
    </>
  );
}
