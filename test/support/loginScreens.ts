import { screen } from '@testing-library/react-native';

import type { LoginRecord } from '../../src/models/logins';
import type { FakeServices } from '../fakes/createFakeServices';
import { openTab, pressButton, renderUnlockedApp } from './renderApp';
import { readStoredVault } from './setUpVault';

export async function openLogins(
  records: LoginRecord[] = [],
  services?: FakeServices,
) {
  const appServices = await renderUnlockedApp({ records, services });
  await openTab('Logins');
  return appServices;
}

/** Opens an empty vault, then the editor of the add menu's entry `name`. */
export async function openNewEntry(name: RegExp, services?: FakeServices) {
  const appServices = await openLogins([], services);
  await pressButton('Add to your logins');
  await pressButton(name);
  return appServices;
}

/** Presses Save, waits for the detail screen and returns the stored record. */
export async function saveEntry(services: FakeServices) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
  const { records } = await readStoredVault(services);
  return records[0];
}
