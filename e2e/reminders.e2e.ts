import assert from 'node:assert/strict';

import { testOnPhone } from './support/testOnPhone';

testOnPhone(
  'a reminder tapped while away opens its card after the unlock',
  {},
  async phone => {
    await phone.openTab('Settings');
    await phone.press('switch', 'Expiry reminders');
    await phone.page.waitForFunction(
      () => window.device.getState().pendingNotifications.length > 0,
    );
    const [earliest] = (await phone.getDeviceState()).pendingNotifications;
    assert.ok(earliest);

    await phone.controlDevice('sendToBackground');
    await phone.controlDevice('advanceClock', 600_000);
    await phone.controlDevice('pressNotification', earliest.id);
    await phone.unlock();

    await phone.getByRole('button', 'Show to scan').waitFor();
    await phone.waitForText('City Transit');
  },
);
