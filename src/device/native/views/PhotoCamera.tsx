import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import type { PhotoCameraProps } from '../../views';
import { thumbnailer } from '../thumbnailer';
import { BackCamera } from './BackCamera';

const RESOLUTION = CommonResolutions.UHD_4_3;

export function PhotoCamera({ ref, ...cameraProps }: PhotoCameraProps) {
  const output = usePhotoOutput({
    targetResolution: RESOLUTION,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const photo = await output.capturePhoto({ flashMode: 'off' }, {});
        try {
          // On Android this buffer is valid only until `dispose`.
          const jpeg = new Uint8Array(await photo.getFileDataAsync());
          // Rendering applies the EXIF orientation and drops the metadata.
          return await thumbnailer.renderImage(jpeg, RESOLUTION.height);
        } finally {
          photo.dispose();
        }
      },
    }),
    [output],
  );

  return <BackCamera output={output} {...cameraProps} />;
}
