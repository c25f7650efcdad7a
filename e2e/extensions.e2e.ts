import assert from 'node:assert/strict';

import { decodeImage } from '../test/support/decodeBarcode';
import { testOnPhone } from './support/testOnPhone';

testOnPhone(
  'a barcode widget opens a code that scans, from a cold start',
  {},
  async phone => {
    await phone.openTab('Settings');
    await phone.pressButton('Widgets');
    await phone.pressButton('Choose a loyalty card');
    await phone.pressButton(/^City Transit,/);
    await phone.press('radio', /^Green Grocer,/);
    await phone.pressButton('Save');
    await phone.waitForText('Add a widget');
    await phone.controlDevice('waitForSnapshots');

    await phone.restartApp({ launchUrl: 'clasp://scan/sample-green-grocer' });
    await phone.waitForText('4 006381 333931');

    assert.deepEqual(await decodeImage(await phone.page.screenshot()), [
      '4006381333931',
    ]);
  },
);
