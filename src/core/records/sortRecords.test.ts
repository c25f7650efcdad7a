import fc from 'fast-check';

import { createRecordSorter } from './sortRecords';

const getTitle = record => record.title;

test('sorts pinned records first, then by key', () => {
  const sorted = createRecordSorter(getTitle)([
    { id: '1', title: 'ab', pinned: false },
    { id: '2', title: 'z', pinned: true },
    { id: '3', title: 'a', pinned: false },
  ]);

  expect(sorted.map(getTitle)).toEqual(['z', 'a', 'ab']);
});

test('a result after edits equals a sort from scratch', () => {
  const editArbitrary = fc.record({
    index: fc.nat(20),
    removedCount: fc.nat(2),
    added: fc.array(
      fc.record({ title: fc.string({ maxLength: 2 }), pinned: fc.boolean() }),
    ),
  });
  fc.assert(
    fc.property(fc.array(editArbitrary), edits => {
      const sortRecords = createRecordSorter(getTitle);
      let records = [];
      let idCount = 0;
      for (const { index, removedCount, added } of edits) {
        const newRecords = added.map(fields => ({
          ...fields,
          id: String(idCount++),
        }));
        records = records.toSpliced(index, removedCount, ...newRecords);
        expect(sortRecords(records)).toEqual(
          createRecordSorter(getTitle)(records),
        );
      }
    }),
    { seed: 2, numRuns: 200 },
  );
});
