import { screen } from '@testing-library/react-native';

import {
  openTab,
  press,
  pressButton,
  renderUnlockedApp,
} from '../test/support/renderApp';

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderUnlockedApp();
  await openTab('Settings');
  await pressButton(/^Auto-lock/);
  expect(screen.queryByRole('tab', { name: 'Wallet' })).toBeNull();
  await press('radio', 'Immediately');
  expect(await screen.findByRole('tab', { name: 'Wallet' })).toBeTruthy();
});

test("the system's own views follow the theme setting", async () => {
  const services = await renderUnlockedApp();
  await openTab('Settings');
  await pressButton(/^Theme/);
  await press('radio', 'Dark');
  expect(services.display.theme).toBe('dark');
});
