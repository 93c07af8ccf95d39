const TIME_SLICE_MS = 40;

/** A long task awaits it after each unit of work, with the completed fraction from 0 to 1. */
export type ReportProgress = (fraction: number) => Promise<void>;

/**
 * Returns a ReportProgress that yields to the event loop once per TIME_SLICE_MS, so that touches
 * and renders are handled during the task. It rejects once `signal` is aborted.
 */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ReportProgress {
  let sliceStart: number | undefined;
  return async (fraction) => {
    sliceStart ??= Date.now();
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      onProgress(fraction);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
    if (signal.aborted) throw new Error('reportProgress: the task was aborted');
  };
}
