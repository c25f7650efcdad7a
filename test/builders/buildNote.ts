import type { Note } from '../../src/models/note';
import { buildRecordBase } from './buildRecordBase';

export function buildNote(fields: Partial<Note> = {}): Note {
  return {
    ...buildRecordBase(),
    type: 'note',
    title: 'Bike',
    mode: 'plain',
    body: 'The frame number is under the crank.',
    items: [],
    ...fields,
  };
}

export function buildChecklist(texts: string[]): Note {
  return buildNote({
    title: 'Shopping',
    mode: 'checklist',
    body: texts.join('\n'),
    items: texts.map((text, order) => ({
      id: `item-${order}`,
      text,
      checked: false,
      order,
    })),
  });
}
