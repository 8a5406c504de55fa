import { useState } from 'react';
import { useServices } from '../providers/ServicesContext';
import { ImportError } from '../services/serviceError';
import type { ImportErrorReason, PendingImport } from '../types/backup';

type ImportState =
  | { status: 'idle' | 'reading' }
  | { status: 'confirming'; pendingImport: PendingImport }
  | { status: 'importing'; fraction: number }
  | { status: 'imported'; familyName: string }
  | { status: 'failed'; reason: ImportErrorReason | 'storage'; detail: string };

export interface FamilyImport {
  state: ImportState;
  /** Opens the picker, and imports the file unless that would replace a family. */
  startImport(): Promise<void>;
  confirmImport(pendingImport: PendingImport): Promise<void>;
  cancelImport(): void;
}

export function useFamilyImport(): FamilyImport {
  const { backup } = useServices();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  function reportFailure(error: unknown): void {
    if (error instanceof ImportError)
      return setState({ status: 'failed', reason: error.reason, detail: error.message });
    console.warn('Import failed', error);
    setState({ status: 'failed', reason: 'storage', detail: String(error) });
  }

  async function confirmImport({ data, deviceOverview }: PendingImport): Promise<void> {
    const onProgress = (fraction: number): void => setState({ status: 'importing', fraction });
    onProgress(0);
    try {
      const familyName = await backup.importFamily(data, { replaceExisting: deviceOverview !== null, onProgress });
      setState({ status: 'imported', familyName });
    } catch (error) {
      reportFailure(error);
    }
  }

  async function startImport(): Promise<void> {
    setState({ status: 'reading' });
    try {
      const pendingImport = await backup.pickImportFile();
      if (!pendingImport) setState({ status: 'idle' });
      else if (pendingImport.deviceOverview) setState({ status: 'confirming', pendingImport });
      else await confirmImport(pendingImport);
    } catch (error) {
      reportFailure(error);
    }
  }

  return { state, startImport, confirmImport, cancelImport: () => setState({ status: 'idle' }) };
}
