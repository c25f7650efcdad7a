import type { Thumbnailer } from '../../src/device/thumbnailer';
import { createCanvasContext, encodeJpeg } from './canvas';
import { readFile } from './disk';
import { renderPdfPage, withPdfDocument } from './pdf';

export const thumbnailer: Thumbnailer = {
  async renderImage(source, maxPixelSize) {
    const bytes =
      typeof source === 'string' ? await readFile(source) : source.slice();
    const image = await createImageBitmap(new Blob([bytes]));
    const scale = Math.min(
      1,
      maxPixelSize / Math.max(image.width, image.height),
    );
    const context = createCanvasContext(
      image.width * scale,
      image.height * scale,
    );
    context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
    return encodeJpeg(context.canvas);
  },

  async renderPdf(path, maxPixelSize) {
    return withPdfDocument({ data: await readFile(path) }, async pdf =>
      encodeJpeg(await renderPdfPage(pdf, 1, maxPixelSize)),
    );
  },
};
