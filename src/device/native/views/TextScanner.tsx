import { useCallback, useEffect, useRef, useState } from 'react';
import type { Image } from 'react-native-nitro-image';
import {
  CommonResolutions,
  HybridFrameConverter,
  useFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { deviceModule } from '../../../../modules/clasp-device';
import type { TextScannerProps } from '../../views';
import { BackCamera } from './BackCamera';

const JPEG_QUALITY = 90;

async function recognizeLines(image: Image): Promise<string[]> {
  try {
    const { buffer } = await image.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
    return await deviceModule.recognizeText(new Uint8Array(buffer));
  } finally {
    image.dispose();
  }
}

/** Recognises one frame at a time, in memory, and skips the frames between. */
export function TextScanner(props: TextScannerProps) {
  const { isActive, isTorchOn, onError } = props;
  const [isRecognizing] = useState(() => createSynchronizable(false));

  // Null once unmounted, so that a late result is discarded.
  const propsRef = useRef<TextScannerProps | null>(null);
  useEffect(() => {
    propsRef.current = props;
    return () => {
      propsRef.current = null;
    };
  });

  const handleImage = useCallback(
    (image: Image) => {
      void recognizeLines(image)
        .then(
          lines => propsRef.current?.onLines(lines),
          (error: Error) => propsRef.current?.onError(error),
        )
        .finally(() => isRecognizing.setBlocking(false));
    },
    [isRecognizing],
  );

  const handleFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        if (!isRecognizing.getBlocking()) {
          const image = HybridFrameConverter.convertFrameToImage(frame);
          isRecognizing.setBlocking(true);
          scheduleOnRN(handleImage, image);
        }
      } finally {
        // The camera stalls until its buffer is released.
        frame.dispose();
      }
    },
    [isRecognizing, handleImage],
  );

  const output = useFrameOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    // The default format is not readable by the CPU on Android.
    pixelFormat: 'yuv',
    onFrame: handleFrame,
    // Without a handler, the library logs each dropped frame.
    onFrameDropped: () => undefined,
  });

  return (
    <BackCamera
      output={output}
      isActive={isActive}
      isTorchOn={isTorchOn}
      onError={onError}
    />
  );
}
