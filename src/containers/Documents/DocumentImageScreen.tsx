import { useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useEncryptedImage } from '../../hooks/useEncryptedImage';
import { t } from '../../i18n';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { ImageViewer } from '../Files/ImageViewer';
import { PreviewFailure } from '../Files/PreviewFailure';

export function DocumentImageScreen({
  route,
  navigation,
}: VaultScreenProps<'DocumentImage'>) {
  const { fileIds, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const image = useEncryptedImage(fileIds[index] ?? null);
  const total = fileIds.length;
  const title = t('documents.images.position', { number: index + 1, total });

  return (
    <Screen>
      <ScreenHeader
        title={title}
        leaveAction="close"
        onLeave={navigation.goBack}
      >
        {total > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={t('documents.images.previous')}
              onPress={() => setIndex((index + total - 1) % total)}
            />
            <IconButton
              icon="chevron-right"
              label={t('documents.images.next')}
              onPress={() => setIndex((index + 1) % total)}
            />
          </>
        )}
      </ScreenHeader>
      {image.status === 'ready' && (
        <ImageViewer key={index} uri={image.uri} label={title} />
      )}
      {image.status === 'failed' && (
        <PreviewFailure body={t('files.preview.damaged')} />
      )}
    </Screen>
  );
}
