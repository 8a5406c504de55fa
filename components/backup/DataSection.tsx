import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/theme';
import { useFamilyImport } from '../../hooks/useFamilyImport';
import { useActiveFamily } from '../../providers/FamilyContext';
import type { Family } from '../../types/records';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { EraseDialog } from './EraseDialog';
import { ExportRow } from './ExportRow';
import { ImportStatus } from './ImportStatus';

function ImportRow(): ReactElement {
  const { t } = useTranslation('backup');
  const familyImport = useFamilyImport();
  return (
    <View>
      <Row
        icon="download-outline"
        title={t('import.action')}
        subtitle={t('import.hint')}
        trailing={null}
        disabled={familyImport.state.status === 'importing'}
        onPress={familyImport.startImport}
      />
      <ImportStatus familyImport={familyImport} />
    </View>
  );
}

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
        <ImportRow />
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
