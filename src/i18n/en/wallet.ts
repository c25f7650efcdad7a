export const wallet = {
  wallet: {
    emptyTitle: 'No cards yet',
    emptyBody:
      'Keep payment cards, bank details, loyalty cards and licences in one place.',
  },
} as const;
