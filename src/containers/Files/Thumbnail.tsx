import clsx from 'clsx';
import { useState } from 'react';
import { Image, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useEncryptedImage } from '../../hooks/useEncryptedImage';

const ICONS = { pdf: 'file-document-outline', image: 'image-outline' } as const;

interface ThumbnailProps {
  fileId: string | null;
  kind: keyof typeof ICONS;
}

/** Fills its parent with a picture or a page, or an icon if there is none. */
export function Thumbnail({ fileId, kind }: ThumbnailProps) {
  const image = useEncryptedImage(fileId);
  const [undecodableFileId, setUndecodableFileId] = useState<string | null>();
  const isShown = image.status === 'ready' && fileId !== undecodableFileId;
  return (
    <View
      aria-hidden
      className="flex-1 items-center justify-center overflow-hidden bg-fill"
    >
      {isShown && (
        <View
          className={clsx(
            'absolute overflow-hidden',
            kind === 'pdf' ? 'top-3 aspect-[3/4] w-3/5 rounded-t' : 'size-full',
          )}
        >
          <Image
            source={{ uri: image.uri }}
            resizeMode="cover"
            onError={() => setUndecodableFileId(fileId)}
            style={{ flex: 1 }}
          />
        </View>
      )}
      {!isShown && image.status !== 'loading' && (
        <Icon name={ICONS[kind]} size={40} color="textSecondary" />
      )}
    </View>
  );
}
