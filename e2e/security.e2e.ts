import assert from 'node:assert/strict';

import { DECOY_PASSCODE, MAIN_PASSCODE } from '../dev/sampleVault/passcodes';
import { SMALL_VIEWPORT } from './support/createPhoneRunner';
import type { Phone } from './support/Phone';
import { testOnPhone } from './support/testOnPhone';

async function getKeyBox(phone: Phone, digit: string) {
  const box = await phone.getByRole('button', digit).boundingBox();
  assert.ok(box, `key ${digit} is not visible`);
  return box;
}

testOnPhone(
  'a new vault and its decoy open after a restart',
  { vault: 'none' },
  async phone => {
    await phone.pressButton('Create my vault');
    await phone.enterPasscode(MAIN_PASSCODE.repeat(2));
    await phone.pressButton('Not now');
    await phone.openTab('Settings');
    await phone.pressButton('Decoy passcode');
    await phone.pressButton('Set decoy passcode');
    await phone.pressButton('Continue');
    await phone.enterPasscode(MAIN_PASSCODE + DECOY_PASSCODE.repeat(2));
    await phone.waitForText('Decoy passcode set.');

    await phone.restartApp();
    await phone.unlock(DECOY_PASSCODE);
    await phone.lock();
    await phone.unlock();
    await phone.waitForText('No cards yet');
  },
);

testOnPhone(
  'the countdown ends after a restart and a minute in the background',
  { vault: 'empty', isLocked: true },
  async phone => {
    await phone.enterPasscode('000000'.repeat(5));
    await phone.waitForText('Too many attempts');
    await phone.restartApp();
    await phone.waitForText('Too many attempts');
    await phone.suspendApp(60_000);
    await phone.unlock();
  },
);

testOnPhone(
  'two overlapping thumbs enter both digits',
  { vault: 'empty', isLocked: true },
  async phone => {
    const session = await phone.page.context().newCDPSession(phone.page);
    const touchPoints = [];
    for (const digit of ['1', '3']) {
      const { x, y, width, height } = await getKeyBox(phone, digit);
      touchPoints.push({
        id: Number(digit),
        x: x + width / 2,
        y: y + height / 2,
      });
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await phone.getByRole('img', '2 of 6 digits entered').waitFor();
  },
);

testOnPhone(
  'the lock screen fits a small phone',
  { vault: 'empty', isLocked: true, viewport: SMALL_VIEWPORT },
  async phone => {
    const { y, height } = await getKeyBox(phone, '0');
    assert.ok(y + height <= SMALL_VIEWPORT.height);
    assert.ok(height >= 44);
  },
);
