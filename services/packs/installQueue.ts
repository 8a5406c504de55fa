import type { InstallErrorCode, InstallProgress } from '../../types/library';
import type { ChangeEvents } from '../../types/services';
import { createTaskQueue, type TaskQueue } from '../taskQueue';
import { toInstallError, type InstallError } from './installError';
import type { InstallControl } from './installer';

type InstallResult = Promise<InstallErrorCode | null>;

interface InstallJob {
  controller: AbortController;
  progress: InstallProgress;
  result: InstallResult;
}

export interface InstallQueue {
  /** Returns the pending result when `bookId` has a job already. */
  enqueueInstall(bookId: string, install: (control: InstallControl) => Promise<void>): InstallResult;
  /** Runs a task between two installs. */
  runExclusively: TaskQueue;
  cancelInstall(bookId: string): void;
  /** Cancels every job and waits for the running one to clean up. */
  cancelAllInstalls(): Promise<void>;
  getInstallProgress(bookId: string): InstallProgress | null;
  getInstallError(bookId: string): InstallError | null;
}

/** Limits progress events to about 100 per download. */
const MIN_PROGRESS_STEP = 0.01;

export function createInstallQueue(events: ChangeEvents): InstallQueue {
  const runExclusively = createTaskQueue();
  const jobs = new Map<string, InstallJob>();
  const errors = new Map<string, InstallError | null>();

  async function runJob(
    bookId: string,
    job: InstallJob,
    install: (control: InstallControl) => Promise<void>,
  ): InstallResult {
    const { signal } = job.controller;
    function reportProgress(progress: InstallProgress): void {
      if (progress.phase === job.progress.phase && progress.fraction - job.progress.fraction < MIN_PROGRESS_STEP)
        return;
      job.progress = progress;
      events.emit('books');
    }

    if (signal.aborted) return null;
    const error = await install({ signal, reportProgress }).then(() => null, toInstallError);
    if (signal.aborted) return null;
    jobs.delete(bookId);
    errors.set(bookId, error);
    events.emit('books');
    return error?.code ?? null;
  }

  function cancelInstall(bookId: string): void {
    jobs.get(bookId)?.controller.abort();
    jobs.delete(bookId);
    errors.delete(bookId);
    events.emit('books');
  }

  return {
    enqueueInstall(bookId, install) {
      const pendingJob = jobs.get(bookId);
      if (pendingJob) return pendingJob.result;
      const job: InstallJob = {
        controller: new AbortController(),
        progress: { phase: 'queued', fraction: 0 },
        result: runExclusively(() => runJob(bookId, job, install)),
      };
      jobs.set(bookId, job);
      errors.delete(bookId);
      events.emit('books');
      return job.result;
    },
    runExclusively,
    cancelInstall,
    cancelAllInstalls() {
      [...jobs.keys()].forEach(cancelInstall);
      return runExclusively(async () => undefined);
    },
    getInstallProgress: (bookId) => jobs.get(bookId)?.progress ?? null,
    getInstallError: (bookId) => errors.get(bookId) ?? null,
  };
}
