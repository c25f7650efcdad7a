import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildNote } from '../../test/builders/buildNote';
import {
  fillField,
  findLockScreen,
  lockApp,
  openTab,
  pressButton,
  renderUnlockedApp,
  restartApp,
  suspendApp,
  unlockApp,
} from '../../test/support/renderApp';
import { DECOY_PASSCODE, readStoredVault } from '../../test/support/setUpVault';
import { MAX_LINE_LENGTH } from '../models/limits';

const TYPED_TITLE = 'Half typed';

async function startNote(options = {}) {
  const services = await renderUnlockedApp(options);
  await openTab('Notes');
  await pressButton('New note');
  await fillField('Title', TYPED_TITLE);
  return services;
}

async function autoLock(services) {
  await suspendApp(services, 61_000);
  await findLockScreen();
}

describe('saving', () => {
  test('a double tap on Save stores one record', async () => {
    const services = await startNote();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByRole('button', { name: TYPED_TITLE });
    expect((await readStoredVault(services)).records).toHaveLength(1);
  });

  test('a full disk is reported, and the values stay', async () => {
    const services = await startNote();
    services.faults.isDiskFull = true;
    await pressButton('Save');

    await screen.findByText(/out of space/);
    expect(screen.getByDisplayValue(TYPED_TITLE)).toBeOnTheScreen();
  });

  test('a value over the limit is refused with the limit', async () => {
    await startNote();
    await fillField('Title', 'x'.repeat(MAX_LINE_LENGTH + 1));

    expect(await screen.findByText(/limit is 4,000/)).toBeOnTheScreen();
  });

  test('an edit keeps the id and the creation time', async () => {
    const note = buildNote();
    const services = await renderUnlockedApp({ records: [note] });
    await openTab('Notes');
    await pressButton(note.title);
    await fillField('Title', 'Tandem');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Tandem' });
    expect((await readStoredVault(services)).records).toMatchObject([
      { id: note.id, createdAt: note.createdAt, title: 'Tandem' },
    ]);
  });
});

describe('leaving with changes', () => {
  test('Keep editing keeps the values', async () => {
    await startNote();
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue(TYPED_TITLE)).toBeOnTheScreen();
  });

  test('Discard leaves no draft', async () => {
    await startNote();
    await pressButton('Back');
    await pressButton('Discard changes');
    await lockApp();
    await unlockApp();

    await screen.findByRole('button', { name: 'Lock' });
    expect(screen.queryByDisplayValue(TYPED_TITLE)).toBeNull();
  });
});

describe('drafts', () => {
  test('come back after a lock', async () => {
    await autoLock(await startNote());
    await unlockApp();

    expect(await screen.findByDisplayValue(TYPED_TITLE)).toBeOnTheScreen();
  });

  test('come back after a restart', async () => {
    await restartApp(await startNote());
    await unlockApp();

    expect(await screen.findByDisplayValue(TYPED_TITLE)).toBeOnTheScreen();
  });

  test('do not appear in the other vault', async () => {
    await autoLock(await startNote({ hasDecoy: true }));
    await unlockApp(DECOY_PASSCODE);

    await screen.findByRole('button', { name: 'Lock' });
    expect(screen.queryByDisplayValue(TYPED_TITLE)).toBeNull();
  });

  test('are gone once saved', async () => {
    await autoLock(await startNote());
    await unlockApp();
    await pressButton('Save');
    await lockApp();
    await unlockApp();

    await screen.findByRole('button', { name: 'Lock' });
    expect(screen.queryByDisplayValue(TYPED_TITLE)).toBeNull();
  });
});
