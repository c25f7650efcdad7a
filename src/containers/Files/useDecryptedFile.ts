import { useEffect, useState } from 'react';

import { decryptToTemporaryFile } from '../../core/import/decryptToTemporaryFile';
import { useServices } from '../../hooks/useServices';
import { useVaultSession } from '../../hooks/useVaultSession';
import type { VaultFile } from '../../models/files';

type DecryptedFile =
  | { status: 'loading'; fraction: number }
  | { status: 'ready'; uri: string }
  | { status: 'failed'; error: unknown };

/** Keeps a plaintext copy of `file` for as long as the caller is mounted. */
export function useDecryptedFile({
  contentFileId,
  mime,
  size,
}: VaultFile): DecryptedFile {
  const services = useServices();
  const { files } = useVaultSession();
  const [state, setState] = useState<DecryptedFile>({
    status: 'loading',
    fraction: 0,
  });

  useEffect(() => {
    const { fileSystem } = services;
    const controller = new AbortController();
    const { signal } = controller;
    const report = (nextState: DecryptedFile) =>
      signal.aborted || setState(nextState);

    const pendingPath = decryptToTemporaryFile(
      services,
      files,
      { contentFileId, mime },
      {
        signal,
        onProgress: byteCount =>
          report({ status: 'loading', fraction: byteCount / size }),
      },
    );
    pendingPath.then(fileSystem.getFileUri).then(
      uri => report({ status: 'ready', uri }),
      (error: unknown) => report({ status: 'failed', error }),
    );
    return () => {
      controller.abort();
      void Promise.allSettled([pendingPath.then(fileSystem.remove)]);
    };
  }, [services, files, contentFileId, mime, size]);

  return state;
}
