import { useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraViewProps } from '../device/views';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { useLifecycleState } from '../hooks/useLifecycleState';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { useToast } from '../hooks/useToast';
import { t } from '../i18n';
import { Button, type ButtonProps } from './Button';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { MessageView } from './MessageView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ThemeScope } from './ThemeScope';

interface CameraModalProps {
  title: string;
  /** Says why the camera is needed when permission is denied. */
  purpose: string;
  /** The way to go on without the camera, such as "Type it in instead". */
  fallback: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Width divided by height of the guide frame. */
  guideAspectRatio: number;
  renderCamera(props: CameraViewProps): ReactNode;
  /** Shown above the fallback button, such as a shutter. */
  mainControl?: ReactNode;
  /** Guidance under the frame. Toasts and sheets cannot show over a modal. */
  children?: ReactNode;
  onClose(): void;
}

/** A full-screen camera that is open for as long as it is mounted. */
export function CameraModal(props: CameraModalProps) {
  const { colorScheme } = useTheme();
  const permission = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const isUnavailable = hasFailed || permission === 'denied';

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <ThemeScope colorScheme={isUnavailable ? colorScheme : 'dark'}>
        {isUnavailable ? (
          <CameraUnavailable {...props} hasFailed={hasFailed} />
        ) : (
          <Viewfinder
            {...props}
            isPermitted={permission === 'granted'}
            onError={() => setHasFailed(true)}
          />
        )}
      </ThemeScope>
    </Modal>
  );
}

function Viewfinder({
  title,
  fallback,
  guideAspectRatio,
  renderCamera,
  mainControl,
  children,
  onClose,
  isPermitted,
  onError,
}: CameraModalProps & { isPermitted: boolean; onError(): void }) {
  const { top, bottom } = useSafeAreaInsets();
  const isActive = useLifecycleState() === 'active';
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        {isPermitted && renderCamera({ isActive, isTorchOn, onError })}
      </View>
      <View className="bg-black/60" style={{ paddingTop: top }}>
        <ScreenHeader title={title} leaveAction="close" onLeave={onClose}>
          <IconButton
            variant={isTorchOn ? 'highlighted' : 'plain'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </ScreenHeader>
      </View>
      <View className="flex-1 items-center justify-center overflow-hidden p-4">
        <View
          className="max-h-full w-full rounded-group border-[3px] border-accent"
          style={{
            aspectRatio: guideAspectRatio,
            // The spread dims everything around the frame.
            boxShadow: '0 0 0 1000px rgba(0, 0, 0, 0.6)',
          }}
        />
      </View>
      <View
        className="max-h-[50%] gap-3 bg-black/60 px-4"
        style={{ paddingBottom: Math.max(bottom, 8) + 8 }}
      >
        <ScrollView contentContainerClassName="items-center gap-2 pb-3">
          {children}
        </ScrollView>
        {mainControl}
        <Button {...fallback} variant="secondary" />
      </View>
    </>
  );
}

function CameraUnavailable({
  title,
  purpose,
  fallback,
  onClose,
  hasFailed,
}: CameraModalProps & { hasFailed: boolean }) {
  const { links } = useServices();
  const { showError } = useToast();
  return (
    <Screen>
      <ScreenHeader title={title} leaveAction="close" onLeave={onClose} />
      <MessageView
        icon="camera-off-outline"
        title={t(hasFailed ? 'camera.failedTitle' : 'camera.deniedTitle')}
        body={hasFailed ? t('camera.failedBody') : purpose}
      />
      <Footer>
        <Button {...fallback} />
        {!hasFailed && (
          <Button
            variant="secondary"
            label={t('actions.openSettings')}
            onPress={() => links.openAppSettings().catch(showError)}
          />
        )}
      </Footer>
    </Screen>
  );
}
