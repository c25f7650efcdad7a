import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';

import { useVaultSession } from './useVaultSession';

type EncryptedImage =
  { status: 'none' | 'loading' | 'failed' } | { status: 'ready'; uri: string };

/** Decrypts a small JPEG, such as a thumbnail, in memory while it is mounted. */
export function useEncryptedImage(fileId: string | null): EncryptedImage {
  const { files } = useVaultSession();
  const [result, setResult] = useState<{
    fileId: string;
    image: EncryptedImage;
  }>();

  useEffect(() => {
    if (!fileId) {
      return;
    }
    let isCurrent = true;
    const showImage = (image: EncryptedImage) =>
      isCurrent && setResult({ fileId, image });
    files.readBytes(fileId).then(
      bytes =>
        showImage({
          status: 'ready',
          uri: `data:image/jpeg;base64,${fromByteArray(bytes)}`,
        }),
      () => showImage({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, fileId]);

  if (!fileId) {
    return { status: 'none' };
  }
  // A recycled list cell must not show the previous item's image.
  return result?.fileId === fileId ? result.image : { status: 'loading' };
}
