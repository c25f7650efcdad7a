import { act, fireEvent, screen } from '@testing-library/react-native';

import { openNewEntry, saveEntry } from '../../../../test/support/loginScreens';
import {
  openTab,
  press,
  pressButton,
  restartApp,
  unlockApp,
} from '../../../../test/support/renderApp';

async function openGenerator() {
  const services = await openNewEntry(/^Login,/);
  await pressButton('Generate a password');
  return services;
}

test('acceptance 6: 20 characters of all classes are strong and unambiguous', async () => {
  const services = await openGenerator();
  expect(screen.getByLabelText('Strength, Strong')).toBeOnTheScreen();
  await pressButton('Use');
  expect((await saveEntry(services)).password).toMatch(/^[^0Oo1lI|]{20}$/);
});

test('the meter follows the length', async () => {
  await openGenerator();
  const slider = screen.getByLabelText('Length');
  await act(async () =>
    fireEvent(slider, 'change', { nativeEvent: { value: 9 } }),
  );
  expect(screen.getByLabelText('Strength, Fair')).toBeOnTheScreen();
});

test('the last class stays on', async () => {
  await openGenerator();
  for (const name of [/^Upper/, /^Lower/, 'Symbols', 'Digits']) {
    await press('switch', name);
  }
  expect(screen.getByRole('switch', { name: 'Digits' })).toBeChecked();
});

test('remembers its options after a restart', async () => {
  const services = await openGenerator();
  await press('switch', 'Symbols');
  await restartApp(services);
  await unlockApp();
  await openTab('Logins');
  await pressButton('Add a login');
  await pressButton('Generate a password');
  expect(screen.getByRole('switch', { name: 'Symbols' })).not.toBeChecked();
});
