import { useState } from 'react';
import { Image, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { PreviewFailure } from './PreviewFailure';
import { useZoom, type Size } from './useZoom';

/**
 * Both phones decode an image at its layout size. It is laid out this much
 * larger and scaled down, so that it stays sharp under zoom.
 */
const OVERSAMPLING = 2;

function fitInFrame(frame: Size, aspectRatio: number | null): Size {
  if (!aspectRatio) {
    return frame;
  }
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

export function ImageViewer({ uri, label }: { uri: string; label: string }) {
  const { bottom } = useSafeAreaInsets();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const zoom = useZoom(frame, fitInFrame(frame, aspectRatio));

  // Android's Image.getSize can't read a data URI. Without the size, dragging
  // is limited by the frame instead.
  function recordSize({ source }: { source?: Size }) {
    setAspectRatio(source ? source.width / source.height : null);
  }

  if (hasFailed) {
    return <PreviewFailure body={t('files.preview.unreadable')} />;
  }
  return (
    <View className="flex-1 overflow-hidden" style={{ marginBottom: bottom }}>
      <GestureDetector gesture={zoom.gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          style={{ flex: 1 }}
        >
          <Animated.View
            style={[
              { flex: 1, alignItems: 'center', justifyContent: 'center' },
              zoom.style,
            ]}
          >
            <Image
              accessible
              role="img"
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              onLoad={({ nativeEvent }) => recordSize(nativeEvent)}
              onError={() => setHasFailed(true)}
              style={{
                position: 'absolute',
                width: `${OVERSAMPLING * 100}%`,
                height: `${OVERSAMPLING * 100}%`,
                transform: [{ scale: 1 / OVERSAMPLING }],
              }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-4 right-4">
        <IconButton
          variant="filled"
          icon={
            zoom.isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'
          }
          label={t(
            zoom.isZoomed ? 'files.preview.zoomOut' : 'files.preview.zoomIn',
          )}
          onPress={zoom.toggleZoom}
        />
      </View>
    </View>
  );
}
