import { screen } from '@testing-library/react-native';

import { buildNote } from '../../../test/builders/buildNote';
import {
  findLockScreen,
  openTab,
  pressButton,
  renderUnlockedApp,
  unlockApp,
} from '../../../test/support/renderApp';
import { serializeScreen } from '../../../test/support/securitySteps';

const TITLE = 'Garage door';

/** Opens Notes while its tiles throw an error that quotes the note. */
async function causeRenderError() {
  const records = [buildNote({ title: TITLE })];
  const services = await renderUnlockedApp({ records });
  // React reports every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const gradient = jest.spyOn(services.views, 'Gradient');
  gradient.mockImplementation(() => {
    throw new Error(`cannot render ${TITLE}`);
  });
  await openTab('Notes');
  await screen.findByText('Something went wrong');
  gradient.mockRestore();
  consoleError.mockClear();
}

test('the recovery screen shows no vault content', async () => {
  await causeRenderError();

  expect(serializeScreen()).not.toContain(TITLE);
});

test('a render error locks the vault', async () => {
  await causeRenderError();
  await pressButton('Continue');

  expect(await findLockScreen()).toBeOnTheScreen();
});

test('the vault opens unchanged after a render error', async () => {
  await causeRenderError();
  await pressButton('Continue');
  await unlockApp();
  await openTab('Notes');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});
