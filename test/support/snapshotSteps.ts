import { act, screen } from '@testing-library/react-native';

import type { AutofillSnapshot } from '../../src/core/snapshots/autofillSnapshot';
import { openSnapshot } from '../../src/core/snapshots/envelope';
import { enqueueSnapshotTask } from '../../src/core/snapshots/snapshotPublisher';
import { readWidgetSnapshot } from '../../src/core/snapshots/widgetSnapshot';
import type { FakeServices } from '../fakes/createFakeServices';
import { enterPasscode, openTab, press, pressButton } from './renderApp';
import { MAIN_PASSCODE } from './setUpVault';

/** Waits for every snapshot task that has been queued. */
export function waitForSnapshots() {
  return act(() => enqueueSnapshotTask(async () => undefined));
}

export async function readPublishedWidgets(services: FakeServices) {
  await waitForSnapshots();
  return readWidgetSnapshot(services);
}

export async function readPublishedLogins({
  crypto,
  extensions,
}: FakeServices) {
  await waitForSnapshots();
  const key = extensions.keys.get('autofill');
  const sealed = extensions.snapshots.get('autofill');
  if (!key || !sealed) {
    return null;
  }
  const snapshot = await openSnapshot<AutofillSnapshot>(
    crypto,
    'autofill',
    key,
    sealed,
  );
  return snapshot?.logins;
}

export async function openWidgetSettings() {
  await openTab('Settings');
  await pressButton('Widgets');
}

/** From Home, chooses the first card of that kind and returns to Settings. */
export async function chooseWidgetCard(kind: 'bank' | 'loyalty') {
  await openWidgetSettings();
  await pressButton(`Choose a ${kind} card`);
  await pressButton('Save');
  await screen.findByText('Add a widget');
  await pressButton('Back');
  await waitForSnapshots();
}

export async function openAutofillSettings() {
  await openTab('Settings');
  await pressButton(/^AutoFill/);
}

/** From Home, flips the AutoFill switch and returns to Settings. */
export async function toggleAutofill(passcode = MAIN_PASSCODE) {
  await openAutofillSettings();
  await press('switch', 'Use AutoFill');
  if (screen.queryByText('Enter your current passcode')) {
    await enterPasscode(passcode);
    await screen.findByRole('switch', { name: 'Use AutoFill', checked: true });
  }
  await waitForSnapshots();
  await pressButton('Back');
  await waitForSnapshots();
}
