import { encodeUtf8 } from '../../src/core/bytes';

const FIRST_PAGE_OBJECT_NUMBER = 5;
const LINES = [
  'This is a sample document. It names no real person or company.',
  'The parties agree to the terms that are set out on the pages below.',
  'Keep this copy with your records for as long as it applies.',
  'Amounts are due on the first working day of each month.',
  'Either party may end the agreement with notice in writing.',
];

function drawPage(title: string, pageNumber: number): string {
  const paragraphs = [0, 1, 2, 3].map(paragraphIndex => {
    const top = 690 - paragraphIndex * 150;
    const lines = LINES.map(line => `(${line}) '`).join(' ');
    return `BT /Bold 15 Tf 64 ${top} Td (Section ${pageNumber}.${paragraphIndex + 1}) Tj /Regular 14 Tf 21 TL ${lines} ET`;
  });
  return [
    `0.11 0.21 0.56 rg BT /Bold 38 Tf 64 744 Td (${title}) Tj ET`,
    '64 724 467 2 re f 0.25 0.28 0.33 rg',
    ...paragraphs,
  ].join('\n');
}

/** Returns a valid A4 PDF. `title` is ASCII without parentheses. */
export function createPdf(title: string, pageCount = 1): Uint8Array {
  const pageNumbers = Array.from(
    { length: pageCount },
    (_, index) => index + 1,
  );
  const getObjectNumber = (pageNumber: number) =>
    FIRST_PAGE_OBJECT_NUMBER + (pageNumber - 1) * 2;
  const pageReferences = pageNumbers.map(
    pageNumber => `${getObjectNumber(pageNumber)} 0 R`,
  );
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageCount} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    ...pageNumbers.flatMap(pageNumber => {
      const content = drawPage(title, pageNumber);
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> /Contents ${getObjectNumber(pageNumber) + 1} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return encodeUtf8(
    `${body}${crossReferences}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}
