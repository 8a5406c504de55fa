import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../providers/ServicesContext';
import { Row } from '../ui/Row';
import { TransferFailure, TransferProgress, TransferSuccess } from './TransferStatus';

type ExportState =
  { status: 'idle' | 'failed' } | { status: 'exporting'; fraction: number } | { status: 'saved'; fileName: string };

interface ExportRowProps {
  familyId: string;
  title: string;
  subtitle?: string;
}

export function ExportRow({ familyId, title, subtitle }: ExportRowProps): ReactElement {
  const { t } = useTranslation('backup');
  const { backup } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  async function exportFamily(): Promise<void> {
    try {
      const fileName = await backup.exportFamily(familyId, (fraction) => setState({ status: 'exporting', fraction }));
      setState(fileName === null ? { status: 'idle' } : { status: 'saved', fileName });
    } catch (error) {
      console.warn('Export failed', error);
      setState({ status: 'failed' });
    }
  }

  return (
    <View>
      <Row icon="share-outline" title={title} subtitle={subtitle} trailing={null} onPress={exportFamily} />
      {state.status === 'exporting' && <TransferProgress label={t('export.progress')} fraction={state.fraction} />}
      {state.status === 'saved' && <TransferSuccess message={t('export.done', { fileName: state.fileName })} />}
      {state.status === 'failed' && <TransferFailure message={t('export.failed')} />}
    </View>
  );
}
