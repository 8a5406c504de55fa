import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FamilyImport } from '../../hooks/useFamilyImport';
import { MAX_IMPORT_MEGABYTES } from '../../services/backup/parseExport';
import { ReplaceFamilyDialog } from './ReplaceFamilyDialog';
import { TransferFailure, TransferProgress, TransferSuccess } from './TransferStatus';

export function ImportStatus({ familyImport }: { familyImport: FamilyImport }): ReactElement | null {
  const { t } = useTranslation('backup');
  const { state, confirmImport, cancelImport } = familyImport;
  switch (state.status) {
    case 'reading':
      return <TransferProgress label={t('import.reading')} fraction={0} />;
    case 'confirming':
      return (
        state.pendingImport.deviceOverview && (
          <ReplaceFamilyDialog
            deviceOverview={state.pendingImport.deviceOverview}
            fileOverview={state.pendingImport.fileOverview}
            onConfirm={() => confirmImport(state.pendingImport)}
            onClose={cancelImport}
          />
        )
      );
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
    case 'idle':
      return null;
  }
}
