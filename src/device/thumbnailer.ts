/**
 * Both methods return an upright JPEG without metadata whose longer side is at
 * most `maxPixelSize`. They write no file, and reject an undecodable source.
 */
export interface Thumbnailer {
  /** `source` is a file path or the encoded image. */
  renderImage(
    source: string | Uint8Array,
    maxPixelSize: number,
  ): Promise<Uint8Array>;
  /** Renders the first page on white. */
  renderPdf(path: string, maxPixelSize: number): Promise<Uint8Array>;
}
