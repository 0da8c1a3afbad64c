import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { useSnackbar } from '@/components/snackbar';
import type { ReportProgress } from '@/domain/task-progress';
import { describeWriteError } from '@/domain/user-error';
import { playHaptic } from '@/services/haptics';

/** The longest that a task computes before touches and rendering get a turn. */
const TIME_SLICE_MS = 50;

/** Returns a reporter that yields to the event loop, and rejects once `signal` is aborted. */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ReportProgress {
  let sliceStart = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    }
    if (signal.aborted) {
      throw new Error('The task was cancelled');
    }
  };
}

export type TaskName = 'export' | 'backup' | 'restore' | 'import';
export type TaskProgress = { label: string; fraction: number; cancel: () => void };

// Outside React, because a task continues after its sheet closes and shows again when it reopens.
const progressByName = new Map<TaskName, TaskProgress | undefined>();
const listeners = new Set<() => void>();

function setProgress(name: TaskName, progress: TaskProgress | undefined): void {
  progressByName.set(name, progress);
  listeners.forEach((listener) => listener());
}

function subscribeToProgress(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export type LongTask = {
  /** Undefined while the task is not running. */
  progress: TaskProgress | undefined;
  error: string | null;
  /** Does nothing while the task is running. */
  start: (label: string, run: (reportProgress: ReportProgress) => Promise<void>) => void;
};

/** Runs one cancellable task per `name`. A failure after the sheet has closed shows in a snackbar. */
export function useLongTask(name: TaskName): LongTask {
  const progress = useSyncExternalStore(subscribeToProgress, () => progressByName.get(name));
  const [error, setError] = useState<string | null>(null);
  const showSnackbar = useSnackbar();
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function showError(cause: unknown): void {
    const message = describeWriteError(cause);
    playHaptic('error');
    if (isMounted.current) {
      setError(message);
    } else {
      showSnackbar({ message });
    }
  }

  const start: LongTask['start'] = (label, run) => {
    if (progressByName.get(name)) {
      return;
    }
    const controller = new AbortController();
    const showFraction = (fraction: number): void =>
      setProgress(name, { label, fraction, cancel: () => controller.abort() });
    setError(null);
    showFraction(0);
    run(createProgressReporter(controller.signal, showFraction))
      .catch((cause: unknown) => controller.signal.aborted || showError(cause))
      .finally(() => setProgress(name, undefined));
  };

  return { progress, error, start };
}
