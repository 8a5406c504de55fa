import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFamilyImport, type ImportState } from '../../hooks/useFamilyImport';
import { MAX_IMPORT_MEGABYTES } from '../../services/backup/parseExport';
import { Row } from '../ui/Row';
import { ReplaceFamilyDialog } from './ReplaceFamilyDialog';
import { TransferFailure, TransferProgress, TransferSuccess } from './TransferStatus';

function ImportStatus({ state }: { state: ImportState }): ReactElement | null {
  const { t } = useTranslation('backup');
  switch (state.status) {
    case 'reading':
      return <TransferProgress label={t('import.reading')} fraction={0} />;
    case 'importing':
      return <TransferProgress label={t('import.progress')} fraction={state.fraction} />;
    case 'imported':
      return <TransferSuccess message={t('import.done', { name: state.familyName })} />;
    case 'failed':
      return (
        <TransferFailure
          message={t(`import.errors.${state.reason}`, { maxMegabytes: MAX_IMPORT_MEGABYTES })}
          note={
            state.reason === 'damaged'
              ? t('import.unchangedWithDetail', { detail: state.detail })
              : t('import.unchanged')
          }
        />
      );
    default:
      return null;
  }
}

export function ImportRow({ subtitle }: { subtitle: string }): ReactElement {
  const { t } = useTranslation('backup');
  const { state, startImport, confirmImport, cancelImport } = useFamilyImport();
  return (
    <View>
      <Row
        icon="download-outline"
        title={t('import.action')}
        subtitle={subtitle}
        trailing={null}
        disabled={state.status === 'importing'}
        onPress={startImport}
      />
      <ImportStatus state={state} />
      {state.status === 'confirming' && state.pendingImport.deviceOverview && (
        <ReplaceFamilyDialog
          deviceOverview={state.pendingImport.deviceOverview}
          fileOverview={state.pendingImport.fileOverview}
          onConfirm={() => confirmImport(state.pendingImport)}
          onClose={cancelImport}
        />
      )}
    </View>
  );
}
