export const notes = {
  notes: {
    emptyTitle: 'No notes yet',
    emptyBody:
      'Keep private notes, checklists and recovery codes in one place.',
  },
} as const;
