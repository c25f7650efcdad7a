export const reminders = {
  reminders: {
    title: 'Expiry reminders',
    schedule: '30, 7 and 1 day before, at 9:00',
    permissionDenied: 'Notifications are off for Clasp. Open phone settings.',
    retry: 'Some reminders aren’t scheduled. Tap to try again.',
    failed: 'Your phone couldn’t schedule the reminders.',
    notificationTitle: 'Expiry reminder',
    notificationBody_one: 'A saved item expires in 1 day',
    notificationBody_other: 'A saved item expires in {{count}} days',
  },
} as const;
