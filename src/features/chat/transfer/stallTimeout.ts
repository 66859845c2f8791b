/** A transfer can take minutes, so only the time without progress is limited. */
export const STALL_TIMEOUT_MS = 30_000;

/** Aborts the signal of `transfer` when `cancelSignal` aborts, or `reportProgress` is not called within the timeout. */
export async function runWithStallTimeout<Result>(
  cancelSignal: AbortSignal | undefined,
  transfer: (signal: AbortSignal, reportProgress: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  const reportProgress = () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  };

  if (cancelSignal?.aborted) abortTransfer();
  cancelSignal?.addEventListener('abort', abortTransfer);
  try {
    return await transfer(controller.signal, reportProgress);
  } finally {
    clearTimeout(stallTimer);
    cancelSignal?.removeEventListener('abort', abortTransfer);
  }
}
