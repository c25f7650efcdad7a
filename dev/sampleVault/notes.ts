import type { Note } from '../../src/models/note';
import { createSampleRecordBase } from './createSampleRecordBase';
import type { SampleRecordFactory } from './types';

function createTextFields(title: string, body: string) {
  return {
    type: 'note',
    mode: 'plain',
    title,
    body,
    items: [],
  } satisfies Partial<Note>;
}

function createChecklistFields(
  title: string,
  checkedTexts: string[],
  uncheckedTexts: string[],
) {
  const items = [...checkedTexts, ...uncheckedTexts].map((text, order) => ({
    id: `item-${order}`,
    text,
    checked: order < checkedTexts.length,
    order,
  }));
  return {
    type: 'note',
    mode: 'checklist',
    title,
    body: '',
    items,
  } satisfies Partial<Note>;
}

export const createSampleNoteRecords: SampleRecordFactory = async () => [
  {
    ...createSampleRecordBase('note-packing', 0, 1),
    ...createChecklistFields(
      'Packing',
      ['Passport', 'Chargers'],
      ['Sun cream', 'Tickets', 'Walking boots'],
    ),
    pinned: true,
    customFields: [{ label: 'Suitcase lock', value: '4172', hidden: true }],
  },
  {
    ...createSampleRecordBase('note-recovery', 1, 2),
    ...createTextFields('Recovery', 'For the mail account.'),
    pinned: true,
    customFields: [
      { label: 'Recovery code', value: '7KQ2-M9XD-41PA', hidden: true },
      { label: 'Spare code', value: 'W3HN-08TC-ZR5E', hidden: true },
    ],
  },
  {
    ...createSampleRecordBase('note-moving-house', 8, 3),
    ...createChecklistFields(
      'Moving house',
      ['Book the van'],
      ['Meter readings', 'Forward post'],
    ),
  },
  {
    ...createSampleRecordBase('note-bike', 2, 8),
    ...createTextFields(
      'Bike',
      'Frame number is under the crank. Serviced in October, next due in spring.',
    ),
    favourite: true,
  },
  {
    ...createSampleRecordBase('note-gift-ideas', 7, 20),
    ...createTextFields(
      'Gift ideas',
      'Film camera, the blue teapot, two tickets for the summer show.',
    ),
  },
];
