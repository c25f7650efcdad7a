import { common } from './common';
import { documents } from './documents';
import { logins } from './logins';
import { notes } from './notes';
import { security } from './security';
import { wallet } from './wallet';

export const en = {
  ...common,
  ...documents,
  ...logins,
  ...notes,
  ...security,
  ...wallet,
};
