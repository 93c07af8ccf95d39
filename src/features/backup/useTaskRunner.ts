import { useEffect, useRef, useState } from 'react';

import { createProgressReporter, type ReportProgress } from './progress';

export type TaskName = 'backup' | 'csv' | 'preview' | 'restore';

export type TaskState =
  | { status: 'idle' }
  /** `progress` is null until the task outlasts one time slice. */
  | { status: 'running'; name: TaskName; progress: number | null }
  | { status: 'failed'; name: TaskName; error: unknown };

/** Runs one task at a time. Unmounting cancels it. */
export function useTaskRunner() {
  const [task, setTask] = useState<TaskState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(
    name: TaskName,
    operation: (reportProgress: ReportProgress) => Promise<void>,
    onCancelled?: () => void,
  ): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const setProgress = (progress: number | null) => setTask({ status: 'running', name, progress });
    setProgress(null);
    try {
      await operation(createProgressReporter(controller.signal, setProgress));
      setTask({ status: 'idle' });
    } catch (error) {
      const isCancelled = controller.signal.aborted;
      setTask(isCancelled ? { status: 'idle' } : { status: 'failed', name, error });
      if (isCancelled) onCancelled?.();
    } finally {
      controllerRef.current = null;
    }
  }

  /** Aborts the running task, or clears the failure of the last one. */
  function cancelTask(): void {
    if (controllerRef.current) controllerRef.current.abort();
    else setTask({ status: 'idle' });
  }

  return { task, runTask, cancelTask };
}
