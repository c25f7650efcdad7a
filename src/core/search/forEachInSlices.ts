import { throwIfAborted } from '../errors';

const SLICE_DURATION_MS = 6;

/** Rejects with a CancelledError if `signal` is aborted by then. */
export async function waitForMs(durationMs: number, signal: AbortSignal) {
  await new Promise<void>(resolve => setTimeout(resolve, durationMs));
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
