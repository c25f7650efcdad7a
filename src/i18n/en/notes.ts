export const notes = {
  notes: {
    add: 'Add a note',
    new: 'New note',
    emptyTitle: 'No notes yet',
    emptyBody:
      'Keep private notes, checklists and recovery codes in one place.',
    untitled: 'Untitled note',
    title: 'Title',
    body: 'Note',
    bodyPlaceholder: 'Write something…',
    hiddenFieldCount_one: '1 hidden field',
    hiddenFieldCount_other: '{{count}} hidden fields',
  },
} as const;
