import { useRef, useState } from 'react';

/** Runs one action at a time and ignores the rest, so a double tap acts once. */
export function useExclusiveAction() {
  // State alone would miss a second tap that arrives before the next render.
  const isBusyRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runExclusively(action: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await action();
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, runExclusively };
}
