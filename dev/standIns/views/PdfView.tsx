import { useEffect, useEffectEvent, useState, type UIEvent } from 'react';

import type { PdfViewProps } from '../../../src/device/views';
import { renderPdfPage, withPdfDocument } from '../pdf';

const PAGE_PIXEL_SIZE = 1200;

async function renderPageUrls(uri: string, password: string | undefined) {
  const data = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return withPdfDocument({ data, password }, async pdf => {
    const pageUrls: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const canvas = await renderPdfPage(pdf, pageNumber, PAGE_PIXEL_SIZE);
      pageUrls.push(canvas.toDataURL());
    }
    return pageUrls;
  });
}

export function PdfView(props: PdfViewProps) {
  const { uri, password } = props;
  const [pageUrls, setPageUrls] = useState<string[]>([]);

  const handleLoad = useEffectEvent((urls: string[]) => {
    setPageUrls(urls);
    props.onLoad(urls.length);
    props.onPageChange(1);
  });
  const handleError = useEffectEvent((error: Error) =>
    props.onError(
      error.name === 'PasswordException' ? 'password' : 'unreadable',
    ),
  );

  useEffect(() => {
    let isCurrent = true;
    renderPageUrls(uri, password).then(
      urls => isCurrent && handleLoad(urls),
      (error: Error) => isCurrent && handleError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, password]);

  function handleScroll({ currentTarget: scroller }: UIEvent<HTMLElement>) {
    const progress =
      scroller.scrollTop / (scroller.scrollHeight - scroller.clientHeight);
    props.onPageChange(Math.round(progress * (pageUrls.length - 1)) + 1);
  }

  return (
    <div
      onScroll={handleScroll}
      style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}
    >
      {pageUrls.map((url, pageIndex) => (
        <img
          key={pageIndex}
          src={url}
          alt={`Page ${pageIndex + 1}`}
          style={{ display: 'block', width: '100%', marginBottom: 10 }}
        />
      ))}
    </div>
  );
}
