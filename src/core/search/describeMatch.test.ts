import { buildIdentityDocument } from '../../../test/builders/buildDocuments';
import { buildLogin } from '../../../test/builders/buildLogin';
import { buildNote } from '../../../test/builders/buildNote';
import { createSearchIndex } from './createSearchIndex';
import { describeMatch } from './describeMatch';

function formatSegments(segments) {
  return segments
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

async function describeRecord(record, query) {
  const { signal } = new AbortController();
  const result = await createSearchIndex().search([record], query, signal);
  const [entry] = result.entries;
  const { title, detail } = describeMatch(entry, entry.subtitle, result);
  return { title: formatSegments(title), detail: formatSegments(detail) };
}

test.each([
  ['after a letter that folds to two', 'Straße café', 'cafe', 'Straße [café]'],
  ['half of a letter that folds to two', 'Straße', 'stras', '[Straß]e'],
  ['a decomposed accent', 'Jose\u0301 B', 'jose', '[Jose\u0301] B'],
  ['after a dotted capital', 'İİ Hat', 'hat', 'İİ [Hat]'],
  ['after an emoji and a ligature', '🔑 ﬁle box', 'box', '🔑 ﬁle [box]'],
  ['Hangul', '우리 은행', '은행', '우리 [은행]'],
  ['a final sigma', 'ΟΔΟΣ 5', 'οδος', '[ΟΔΟΣ] 5'],
  ['every term', 'Work mail', 'mail work', '[Work] [mail]'],
  ['overlapping terms', 'Harbour', 'harb bour', '[Harbour]'],
  ['a misspelt word', 'Leaf Pharmacy', 'pharmecy', 'Leaf [Pharmacy]'],
])('highlights %s', async (_, title, query, expectedTitle) => {
  const description = await describeRecord(buildNote({ title }), query);
  expect(description.title).toBe(expectedTitle);
});

test('keeps the subtitle when the title has the match', async () => {
  const { detail } = await describeRecord(buildLogin(), 'mail');
  expect(detail).toBe('alex@example.com');
});

test('quotes the line that has the match', async () => {
  const note = buildNote({ body: 'Book van\r\nTell Harbour Bank\r\nPack' });
  const { detail } = await describeRecord(note, 'harbour');
  expect(detail).toBe('Tell [Harbour] Bank');
});

test('quotes a match at the end of a 1 MB note', async () => {
  const body = `${'Große Straße '.repeat(80_000)}keep the receipt safe`;
  const { detail } = await describeRecord(buildNote({ body }), 'receipt');
  expect(detail).toBe('…keep the [receipt] safe');
});

test('names the document field that has the match', async () => {
  const document = buildIdentityDocument({ expiry: '2031-05-17' });
  const { detail } = await describeRecord(document, '2031');
  expect(detail).toBe('Expiry date: 17 May [2031]');
});

test('keeps a matched document number masked', async () => {
  const { detail } = await describeRecord(buildIdentityDocument(), '92507');
  expect(detail).toBe('Number: [•••• 4821]');
});
