import { toByteArray } from 'base64-js';

/** Returns a white canvas's context, with its size rounded to whole pixels. */
export function createCanvasContext(
  width: number,
  height: number,
): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width));
  canvas.height = Math.max(1, Math.round(height));
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`No 2D context for width ${width} and height ${height}`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return context;
}

export function encodeJpeg(canvas: HTMLCanvasElement): Uint8Array {
  const dataUrl = canvas.toDataURL('image/jpeg', 0.85);
  return toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1));
}
