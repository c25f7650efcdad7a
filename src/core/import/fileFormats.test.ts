import { detectFileFormat } from './fileFormats';

const detectMime = header =>
  detectFileFormat(Buffer.from(header, 'latin1'))?.mime;

test.each([
  ['a PDF', '%PDF-1.7\n', 'application/pdf'],
  ['a PDF after a byte order mark', '\xef\xbb\xbf%PDF-1.4', 'application/pdf'],
  ['a PDF after blank lines', '\r\n\r\n %PDF-1.4\n', 'application/pdf'],
  ['a JFIF JPEG', '\xff\xd8\xff\xe0\0\x10JFIF', 'image/jpeg'],
  ['an Exif JPEG', '\xff\xd8\xff\xe1\0\x10Exif', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'image/png'],
  ['a HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1', 'image/heif'],
  ['a 10-bit HEIC', '\0\0\0\x1cftypheix\0\0\0\0mif1', 'image/heif'],
  ['a HEIF', '\0\0\0\x18ftypmif1\0\0\0\0heic', 'image/heif'],
  ['a WebP', 'RIFF\x24\x10\0\0WEBPVP8 ', 'image/webp'],
  ['a GIF87a', 'GIF87a\x01\0', 'image/gif'],
  ['a GIF89a', 'GIF89a\x01\0', 'image/gif'],
])('detects %s', (_, header, expectedMime) => {
  expect(detectMime(header)).toBe(expectedMime);
});

test.each([
  ['a ZIP that stores a PDF', 'PK\x03\x04\0\0\n%PDF-1.4'],
  ['an MP4', '\0\0\0\x18ftypmp42\0\0\0\0'],
  ['a WAV', 'RIFF\x24\x10\0\0WAVEfmt '],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['text that mentions a signature', 'Files start with %PDF-1.4.'],
])('refuses %s', (_, header) => {
  expect(detectMime(header)).toBeUndefined();
});
