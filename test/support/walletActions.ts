import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import { press, pressButton, renderUnlockedApp } from './renderApp';
import { readStoredVault } from './setUpVault';

/** Launches an empty vault, and opens the editor that the add menu names. */
export async function openNewCard(menuTitle: string) {
  const services = await renderUnlockedApp();
  await pressButton('Add a card');
  await pressButton(new RegExp(`^${menuTitle},`));
  return services;
}

export async function chooseFormat(formatName: string) {
  await pressButton(/^Barcode type/);
  await press('radio', new RegExp(`^${formatName},`));
}

/** Saves, waits for the detail screen, and returns the vault's only record. */
export async function saveCard(services: FakeServices) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
  const { records } = await readStoredVault(services);
  return records[0];
}
