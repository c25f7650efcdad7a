import type * as PdfJs from 'pdfjs-dist';

import { createCanvasContext } from './canvas';

declare global {
  interface Window {
    pdfjsLib: typeof PdfJs;
  }
}

let pdfJsPromise: Promise<typeof PdfJs> | undefined;

/** PDF.js is an ES module with `import.meta`, so Metro cannot bundle it. */
async function loadPdfJs(): Promise<typeof PdfJs> {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    const src = '/pdfjs/pdf.min.mjs';
    Object.assign(script, { type: 'module', src, onload, onerror });
    document.head.append(script);
  });
  window.pdfjsLib.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.min.mjs';
  return window.pdfjsLib;
}

/** Runs `operation` on the opened document, then frees the document. */
export async function withPdfDocument<T>(
  source: { data: Uint8Array; password?: string },
  operation: (pdf: PdfJs.PDFDocumentProxy) => Promise<T>,
): Promise<T> {
  pdfJsPromise ??= loadPdfJs();
  const loadingTask = (await pdfJsPromise).getDocument({
    ...source,
    standardFontDataUrl: '/pdfjs/fonts/',
    isEvalSupported: false,
  });
  try {
    return await operation(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

export async function renderPdfPage(
  pdf: PdfJs.PDFDocumentProxy,
  pageNumber: number,
  maxPixelSize: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: maxPixelSize / Math.max(width, height),
  });
  const canvasContext = createCanvasContext(viewport.width, viewport.height);
  await page.render({ canvasContext, viewport }).promise;
  return canvasContext.canvas;
}
