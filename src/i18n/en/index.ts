import { backup } from './backup';
import { common } from './common';
import { documents } from './documents';
import { extensions } from './extensions';
import { logins } from './logins';
import { notes } from './notes';
import { reminders } from './reminders';
import { search } from './search';
import { security } from './security';
import { wallet } from './wallet';

export const en = {
  ...backup,
  ...common,
  ...documents,
  ...extensions,
  ...logins,
  ...notes,
  ...reminders,
  ...search,
  ...security,
  ...wallet,
};
