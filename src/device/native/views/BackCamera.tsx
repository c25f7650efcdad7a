import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../../views';

interface BackCameraProps extends CameraViewProps {
  output: CameraOutput;
}

export function BackCamera({
  output,
  isActive,
  isTorchOn,
  onError,
}: BackCameraProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);

  // The `torchMode` prop reports a missing torch, a session that has not started
  // and a superseded change through `onError`. None of them stops the camera.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => undefined);
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      device="back"
      outputs={[output]}
      isActive={isActive}
      // The accelerometer has no stable orientation above a flat document.
      orientationSource="interface"
      // Android's default, a SurfaceView, ignores its parent's rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
