import { useEffect, useRef, type RefObject } from 'react';

/** For asynchronous work that can outlive its component. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}
