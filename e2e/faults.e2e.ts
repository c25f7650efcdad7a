import { testOnPhone } from './support/testOnPhone';

testOnPhone(
  'a damaged record is reported and the others still open',
  { isLocked: true },
  async phone => {
    await phone.restartApp({ storageAction: 'damageRecord' });
    await phone.unlock();
    await phone.openTab('Notes');

    await phone.waitForText(/1 item is damaged/);
    await phone.waitForText('Packing');
  },
);

testOnPhone('a full disk refuses a save', { vault: 'empty' }, async phone => {
  await phone.openTab('Notes');
  await phone.pressButton('Add a note');
  await phone.fillField('Title', 'Garage door');
  await phone.setDeviceState({ isDiskFull: true });

  await phone.pressButton('Save');

  await phone.waitForText(/out of space/);
});
