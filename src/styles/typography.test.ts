import { readFileSync } from 'node:fs';

import { FONTS } from './typography';

const TABLE_DIRECTORY_OFFSET = 12;
const TABLE_RECORD_LENGTH = 16;

function readTableTags(fontFamily) {
  const font = readFileSync(`assets/fonts/${fontFamily}.ttf`);
  return Array.from({ length: font.readUInt16BE(4) }, (_, index) => {
    const offset = TABLE_DIRECTORY_OFFSET + index * TABLE_RECORD_LENGTH;
    return font.toString('ascii', offset, offset + 4);
  });
}

test.each([FONTS.mono, FONTS.monoBold])(
  '%s has no substitution table, and so no ligatures',
  fontFamily => {
    const tags = readTableTags(fontFamily);
    expect(tags).toContain('cmap');
    expect(tags).not.toContain('GSUB');
  },
);
