import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { globSync } from 'fast-glob';
import { Provider } from 'react-redux';

import {
  fillField,
  findLockScreen,
  openTab,
  press,
  pressButton,
  renderUnlockedApp,
  suspendApp,
} from './support/renderApp';
import { MAIN_PASSCODE } from './support/setUpVault';

const MARKER = 'MARKED-SECRET';
const LOG_METHODS = ['log', 'info', 'debug', 'warn'] as const;

/** Saves one marked note, leaves a marked draft open, and auto-locks. */
async function runWithMarkedValues() {
  const services = await renderUnlockedApp();
  const { store } = screen.UNSAFE_getByType(Provider).props;
  await openTab('Notes');
  await pressButton('New note');
  await fillField('Title', `${MARKER} title`);
  await fillField('Note', `${MARKER} body`);
  await pressButton('Add field');
  await fillField('Field value', `${MARKER} field`);
  await press('switch', 'Hidden');
  await pressButton('Save');
  await pressButton(`${MARKER} title`);
  await fillField('Note', `${MARKER} draft`);
  expect(JSON.stringify(store.getState())).toContain(MARKER);

  await suspendApp(services, 61_000);
  await findLockScreen();
  return { services, store };
}

test('no stored file holds a marked value or the passcode', async () => {
  const { services } = await runWithMarkedValues();

  const paths = globSync('**', { cwd: services.rootDirectory, absolute: true });
  expect(paths.length).toBeGreaterThan(1);
  for (const bytes of paths.map(path => readFileSync(path))) {
    expect(bytes.includes(MARKER)).toBe(false);
    expect(bytes.includes(MARKER, 0, 'utf16le')).toBe(false);
    expect(bytes.includes(MAIN_PASSCODE)).toBe(false);
  }
});

test('no setting holds a marked value', async () => {
  const { services } = await runWithMarkedValues();

  expect(JSON.stringify([...services.settingsStorage.items])).not.toContain(
    MARKER,
  );
});

test('no log holds a marked value', async () => {
  const spies = LOG_METHODS.map(method => jest.spyOn(console, method));
  await runWithMarkedValues();

  expect(JSON.stringify(spies.map(spy => spy.mock.calls))).not.toContain(
    MARKER,
  );
});

test('after a lock neither the store nor the screen holds one', async () => {
  const { store } = await runWithMarkedValues();

  expect(JSON.stringify(store.getState())).not.toContain(MARKER);
  expect(screen.queryByText(new RegExp(MARKER))).toBeNull();
});
