import assert from 'node:assert/strict';

import { TAB_NAMES } from './support/Phone';
import { testOnPhone } from './support/testOnPhone';

testOnPhone(
  'each control on the tabs and in an editor has a role, a label and a 44-point target',
  {},
  async phone => {
    for (const tabName of TAB_NAMES) {
      await phone.openTab(tabName);
      await phone.getByRole('heading', tabName).waitFor();
      assert.deepEqual(await phone.auditScreen(), [], tabName);
    }

    await phone.openTab('Wallet');
    await phone.pressButton(/^Add/);
    await phone.pressButton(/^Payment card/);
    await phone.getByRole('button', 'Save').waitFor();
    assert.deepEqual(await phone.auditScreen(), [], 'card editor');
  },
);
