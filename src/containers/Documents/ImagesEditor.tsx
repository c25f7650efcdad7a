import { useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { CARD_ASPECT_RATIO } from '../../components/CardLineArt';
import { FieldMessage } from '../../components/form/FieldFrame';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { t } from '../../i18n';
import { PhotoCaptureModal } from '../Files/PhotoCaptureModal';
import { usePickSources } from '../Files/usePickSources';
import { ImageGrid } from './ImageGrid';
import type { useDocumentImages } from './useDocumentImages';

export function ImagesEditor({
  fileIds,
  isAdding,
  error,
  addImages,
  removeImage,
}: ReturnType<typeof useDocumentImages>) {
  const { colors } = useTheme();
  const openPicker = usePickSources(addImages);
  const [overlay, setOverlay] = useState<'menu' | 'camera' | null>(null);
  const label = t(
    isAdding ? 'documents.images.adding' : 'documents.images.add',
  );

  return (
    <View className="gap-2">
      <ImageGrid
        fileIds={fileIds}
        onRemove={removeImage}
        lastCell={
          <Pressable
            role="button"
            aria-label={label}
            disabled={isAdding}
            onPress={() => setOverlay('menu')}
            className="flex-1 items-center justify-center gap-1 rounded-tile border border-dashed border-textSecondary active:opacity-60"
          >
            {isAdding ? (
              <ActivityIndicator color={colors.accentText} />
            ) : (
              <Icon name="camera-plus-outline" size={26} color="accentText" />
            )}
            <Text
              variant="secondaryStrong"
              color="accentText"
              numberOfLines={1}
            >
              {label}
            </Text>
          </Pressable>
        }
      />
      <FieldMessage error={error} />
      {overlay === 'menu' && (
        <ActionSheet
          title={t('documents.images.add')}
          actions={[
            {
              title: t('documents.images.takePhoto'),
              icon: 'camera-outline',
              onPress: () => setOverlay('camera'),
            },
            {
              title: t('files.importPhotos'),
              icon: 'image-outline',
              onPress: () => openPicker('pickPhotos'),
            },
          ]}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'camera' && (
        <PhotoCaptureModal
          title={t('documents.images.takePhoto')}
          guideAspectRatio={CARD_ASPECT_RATIO}
          onCapture={photo => addImages([photo])}
          onOpenMenu={() => setOverlay('menu')}
          onClose={() => setOverlay(null)}
        />
      )}
    </View>
  );
}
