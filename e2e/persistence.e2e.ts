import { DECOY_PASSCODE } from '../dev/sampleVault/passcodes';
import { testOnPhone } from './support/testOnPhone';

testOnPhone(
  'a saved note survives a reload',
  { vault: 'empty' },
  async phone => {
    await phone.openTab('Notes');
    await phone.pressButton('Add a note');
    await phone.fillField('Title', 'Garage door');
    await phone.pressButton('Save');
    await phone.getByRole('button', /Garage door/).waitFor();

    await phone.restartApp();
    await phone.unlock();
    await phone.openTab('Notes');

    await phone.waitForText('Garage door');
  },
);

testOnPhone(
  'the decoy passcode opens a vault without the sample notes',
  { isLocked: true },
  async phone => {
    await phone.unlock(DECOY_PASSCODE);
    await phone.openTab('Notes');

    await phone.waitForText('No notes yet');
  },
);
