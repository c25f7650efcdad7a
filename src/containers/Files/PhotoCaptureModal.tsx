import { useRef, useState } from 'react';
import { View } from 'react-native';

import { CameraModal } from '../../components/CameraModal';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { createFileName } from '../../core/import/fileNames';
import type { ImportSource } from '../../core/import/types';
import type { PhotoCameraHandle } from '../../device/views';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

interface PhotoCaptureModalProps {
  title: string;
  guideAspectRatio: number;
  /** Called after `onClose`. */
  onCapture(photo: ImportSource): void;
  /**
   * Returns to the caller's menu. A picker must not open over the modal, which
   * iOS can then fail to dismiss.
   */
  onOpenMenu(): void;
  onClose(): void;
}

export function PhotoCaptureModal({
  onCapture,
  onOpenMenu,
  ...modalProps
}: PhotoCaptureModalProps) {
  const { clock, haptics, views } = useServices();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { isBusy, runExclusively } = useExclusiveAction();

  async function capturePhoto() {
    const bytes = await cameraRef.current?.capturePhoto().catch(() => null);
    // The ref is null again if the user closed the camera meanwhile.
    if (!bytes || !cameraRef.current) {
      setHasFailed(true);
      return;
    }
    haptics.trigger('success');
    const name = createFileName(
      t('imports.scanName'),
      clock.getTimeMs(),
      'jpg',
    );
    modalProps.onClose();
    onCapture({ name, bytes });
  }

  return (
    <CameraModal
      {...modalProps}
      purpose={t('files.camera.purpose')}
      fallback={{ label: t('files.camera.otherWays'), onPress: onOpenMenu }}
      renderCamera={props => <views.PhotoCamera ref={cameraRef} {...props} />}
      mainControl={
        <SpringPressable
          aria-label={t('files.camera.shutter')}
          aria-busy={isBusy}
          pressedScale={0.9}
          onPress={() => void runExclusively(capturePhoto)}
          containerStyle={{ alignSelf: 'center' }}
          className="rounded-full border-2 border-text p-1"
        >
          <View className="size-14 rounded-full bg-accent" />
        </SpringPressable>
      }
    >
      <Text variant="rowTitle" className="text-center">
        {t('files.camera.hint')}
      </Text>
      <Text
        aria-live="polite"
        variant="secondary"
        color={hasFailed ? 'danger' : 'textSecondary'}
        className="text-center"
      >
        {t(hasFailed ? 'files.camera.failed' : 'files.camera.privacy')}
      </Text>
    </CameraModal>
  );
}
