import { useRef } from 'react';

/**
 * Returns a function that closes a sheet and runs the chosen action. A closing
 * sheet stays pressable while it slides away, so only the first call counts.
 */
export function useSheetAction(onClose: () => void) {
  const hasRunRef = useRef(false);
  return function closeWith(action: () => void): void {
    if (!hasRunRef.current) {
      hasRunRef.current = true;
      onClose();
      action();
    }
  };
}
