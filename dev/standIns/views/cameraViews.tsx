import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type {
  CameraViewProps,
  CodeScannerProps,
  PhotoCameraProps,
  TextScannerProps,
} from '../../../src/device/views';
import { getDeviceState, type DeviceState } from '../../device/deviceState';
import { createCanvasContext, encodeJpeg } from '../canvas';

const FRAME_INTERVAL_MS = 200;

/** Draws a dim desk, and reports the device's state once for each frame. */
function SimulatedCamera({
  isActive,
  isTorchOn,
  onError,
  onFrame,
}: CameraViewProps & { onFrame?(state: DeviceState): void }) {
  const handleFrame = useEffectEvent(() => onFrame?.(getDeviceState()));
  const handleError = useEffectEvent(() =>
    onError(new Error('The capture session failed: isCameraFailing is set')),
  );

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (getDeviceState().isCameraFailing) {
        clearInterval(timer);
        handleError();
      } else {
        handleFrame();
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  const centerColor = isTorchOn ? '#9a9183' : '#4b4741';
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        background: `radial-gradient(at 50% 40%, ${centerColor}, #151413)`,
      }}
    />
  );
}

export function CodeScanner({ formats, onCode, ...props }: CodeScannerProps) {
  return (
    <SimulatedCamera
      {...props}
      onFrame={({ cameraCodeText: text, cameraCodeFormat: format }) => {
        if (text && formats.includes(format)) {
          onCode({ text, format });
        }
      }}
    />
  );
}

export function TextScanner({ onLines, ...props }: TextScannerProps) {
  return (
    <SimulatedCamera
      {...props}
      onFrame={({ cameraText }) =>
        onLines(cameraText.split('\n').filter(Boolean))
      }
    />
  );
}

/** A sheet of paper on a desk. */
function drawPhoto(): HTMLCanvasElement {
  const context = createCanvasContext(900, 1200);
  context.fillStyle = '#6f6357';
  context.fillRect(0, 0, 900, 1200);
  context.rotate(0.02);
  context.fillStyle = '#fbfaf6';
  context.fillRect(110, 90, 700, 990);
  context.fillStyle = '#5d6b82';
  context.fillRect(180, 180, 280, 36);
  context.fillStyle = '#c9ced6';
  for (let lineIndex = 0; lineIndex < 12; lineIndex += 1) {
    context.fillRect(180, 290 + lineIndex * 58, 560 - (lineIndex % 3) * 70, 16);
  }
  return context.canvas;
}

export function PhotoCamera({ ref, ...props }: PhotoCameraProps) {
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (getDeviceState().isCameraFailing) {
        throw new Error('capturePhoto failed: isCameraFailing is set');
      }
      return encodeJpeg(drawPhoto());
    },
  }));
  return <SimulatedCamera {...props} />;
}
