export const documents = {
  documents: {
    emptyTitle: 'No documents yet',
    emptyBody:
      'Keep passports, your medical card and important files in one place.',
  },
} as const;
