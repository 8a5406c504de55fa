import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { useActiveFamily } from '../../providers/FamilyContext';
import type { Family } from '../../types/records';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { EraseDialog } from './EraseDialog';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';

export function DataSection({ families }: { families: readonly Family[] }): ReactElement {
  const { t } = useTranslation('backup');
  const { family } = useActiveFamily();
  const [isEraseOpen, setIsEraseOpen] = useState(false);
  return (
    <Section title={t('title')}>
      <RowGroup>
        <ExportRow
          key={family.id}
          familyId={family.id}
          title={t('export.action')}
          subtitle={t('export.hint', { name: family.name })}
        />
        <ImportRow subtitle={t('import.hint')} />
        <Row
          icon="trash-outline"
          title={t('erase.action')}
          titleColor={colors.danger}
          subtitle={t('erase.hint')}
          trailing={null}
          onPress={() => setIsEraseOpen(true)}
        />
      </RowGroup>
      {isEraseOpen && <EraseDialog families={families} onClose={() => setIsEraseOpen(false)} />}
    </Section>
  );
}
