export const logins = {
  logins: {
    emptyTitle: 'No logins yet',
    emptyBody: 'Keep passwords, one-time codes and API keys in one place.',
  },
} as const;
