import { deviceModule } from '../../../modules/clasp-device';
import type { Thumbnailer } from '../thumbnailer';

export const thumbnailer: Thumbnailer = {
  renderImage: (source, maxPixelSize) =>
    typeof source === 'string'
      ? deviceModule.renderImageFile(source, maxPixelSize)
      : deviceModule.renderImageBytes(source, maxPixelSize),
  renderPdf: (path, maxPixelSize) =>
    deviceModule.renderPdfFile(path, maxPixelSize),
};
