import { useEffect, useRef, useState } from 'react';

import type { UnlockedBackup } from '../../core/backup/types';
import type { FileSystem } from '../../device/fileSystem';
import { useServices } from '../../hooks/useServices';

type TemporaryBackup = Pick<UnlockedBackup, 'path'> & Partial<UnlockedBackup>;

export function discardBackup(
  fileSystem: FileSystem,
  backup: TemporaryBackup | null,
): void {
  if (backup) {
    backup.cipher?.key.fill(0);
    // The next lock or unlock repeats a failed removal.
    void Promise.allSettled([fileSystem.remove(backup.path)]);
  }
}

/** State whose file is removed, and key zeroed, when it is no longer held. */
export function useTemporaryBackup<T extends TemporaryBackup>(
  initialBackup: T | null = null,
) {
  const { fileSystem } = useServices();
  const [backup, setBackup] = useState(initialBackup);
  const ownerRef = useRef({ backup, isMounted: true });

  useEffect(() => {
    const owner = ownerRef.current;
    owner.isMounted = true;
    return () => {
      owner.isMounted = false;
      discardBackup(fileSystem, owner.backup);
    };
  }, [fileSystem]);

  function holdBackup(nextBackup: T | null) {
    const owner = ownerRef.current;
    if (!owner.isMounted) {
      discardBackup(fileSystem, nextBackup);
      return;
    }
    if (owner.backup?.path !== nextBackup?.path) {
      discardBackup(fileSystem, owner.backup);
    }
    owner.backup = nextBackup;
    setBackup(nextBackup);
  }

  /** Makes the caller responsible for discarding the backup. */
  function releaseBackup() {
    ownerRef.current.backup = null;
  }

  return { backup, holdBackup, releaseBackup };
}
