import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_ASPECT_RATIO } from '../../components/CardLineArt';
import { IconButton } from '../../components/IconButton';
import { SectionLabel } from '../../components/SectionLabel';
import { SpringPressable } from '../../components/SpringPressable';
import { t } from '../../i18n';
import { Thumbnail } from '../Files/Thumbnail';

function Cell({ children }: { children: ReactNode }) {
  return (
    <View className="w-1/2 p-1.5">
      <View style={{ aspectRatio: CARD_ASPECT_RATIO }}>{children}</View>
    </View>
  );
}

interface ImageGridProps {
  fileIds: string[];
  onRemove?(fileId: string): void;
  /** Fills one more cell after the images. */
  lastCell?: ReactNode;
}

/** A document's images. A tap opens one full screen. */
export function ImageGrid({ fileIds, onRemove, lastCell }: ImageGridProps) {
  const navigation = useNavigation();
  return (
    <View>
      <SectionLabel>{t('documents.images.section')}</SectionLabel>
      <View className="-m-1.5 flex-row flex-wrap">
        {fileIds.map((fileId, index) => (
          <Cell key={fileId}>
            <SpringPressable
              aria-label={t('documents.images.open', { number: index + 1 })}
              onPress={() =>
                navigation.navigate('DocumentImage', {
                  fileIds,
                  initialIndex: index,
                })
              }
              containerStyle={{ flex: 1 }}
              className="flex-1 overflow-hidden rounded-tile"
            >
              <Thumbnail fileId={fileId} kind="image" />
            </SpringPressable>
            {onRemove && (
              <View className="absolute right-1 top-1">
                <IconButton
                  variant="filled"
                  icon="trash-can-outline"
                  label={t('documents.images.remove', { number: index + 1 })}
                  onPress={() => onRemove(fileId)}
                />
              </View>
            )}
          </Cell>
        ))}
        {lastCell && <Cell>{lastCell}</Cell>}
      </View>
    </View>
  );
}
