import assert from 'node:assert/strict';

import { testOnPhone } from './support/testOnPhone';

const MULTILINE_KEY = '-----BEGIN KEY-----\r\nabc\r\n-----END KEY-----\r\n';

testOnPhone(
  'keeps a key’s line endings after an input has shown it',
  { vault: 'empty', deviceState: { clipboardText: MULTILINE_KEY } },
  async phone => {
    await phone.openTab('Logins');
    await phone.pressButton('Add to your logins');
    await phone.pressButton(/^API key,/);
    await phone.pressButton('Paste from clipboard');
    await phone.pressButton('Show Secret');
    await phone.press('textbox', 'Secret');
    await phone.pressButton('Save');
    await phone.setDeviceState({ clipboardText: '' });
    await phone.pressButton('Copy Secret');
    await phone.waitForText(/^Copied/);
    assert.equal((await phone.getDeviceState()).clipboardText, MULTILINE_KEY);
  },
);

testOnPhone(
  'dragging the slider to its end generates 64 characters',
  { vault: 'empty' },
  async phone => {
    await phone.openTab('Logins');
    await phone.pressButton('Add a login');
    await phone.pressButton('Generate a password');
    const slider = phone.getByRole('slider', 'Length');
    await slider.hover();
    const box = await slider.boundingBox();
    assert.ok(box);
    const { mouse } = phone.page;
    await mouse.down();
    await mouse.move(box.x + box.width + 8, box.y + box.height / 2, {
      steps: 8,
    });
    await mouse.up();
    await phone.waitForText('64');
    await phone.pressButton('Use');
    const password = await phone.getByRole('textbox', 'Password').inputValue();
    assert.equal(password.length, 64);
  },
);
