import type { ReactElement } from 'react';
import type { CastEditor } from '../../hooks/useCastEditor';
import type { Role } from '../../types/pack';
import { RowGroup } from '../ui/Card';
import { RoleRow } from './RoleRow';

export function RoleList({ editor, onSelect }: { editor: CastEditor; onSelect: (role: Role) => void }): ReactElement {
  return (
    <RowGroup>
      {editor.parts.map((part) => (
        <RoleRow key={part.role.id} part={part} editor={editor} onPress={() => onSelect(part.role)} />
      ))}
    </RowGroup>
  );
}
