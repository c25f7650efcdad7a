import { throwIfAborted } from './errors';

const SLICE_DURATION_MS = 6;

/**
 * Rejects with a CancelledError as soon as `signal` is aborted. Android pauses
 * timers in the background, where a lock must not wait for one.
 */
export async function waitForMs(durationMs: number, signal: AbortSignal) {
  throwIfAborted(signal);
  await new Promise<void>(resolve => {
    const timer = setTimeout(finishWaiting, durationMs);
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
  throwIfAborted(signal);
}

/** Yields to the event loop between slices, so that typing is never blocked. */
export async function forEachInSlices<T>(
  items: readonly T[],
  signal: AbortSignal,
  visitItem: (item: T) => void,
): Promise<void> {
  let sliceStartMs = Date.now();
  for (const item of items) {
    visitItem(item);
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await waitForMs(0, signal);
      sliceStartMs = Date.now();
    }
  }
}
