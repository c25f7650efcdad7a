import { backUpVault, openBackup } from './support/backupSteps';
import { testOnPhone } from './support/testOnPhone';

const NEW_PASSCODE = '246802';

testOnPhone('a backup restores the vault on a reset phone', {}, async phone => {
  const file = await backUpVault(phone);
  await phone.restartApp({ storageAction: 'reset' });

  await phone.pressButton('Restore a backup');
  await openBackup(phone, file);
  await phone.pressButton('Continue');
  await phone.enterPasscode(NEW_PASSCODE.repeat(2));
  await phone.waitForText('Backup restored');
  await phone.restartApp();
  await phone.unlock(NEW_PASSCODE);

  await phone.openTab('Notes');
  await phone.waitForText('Packing');
});
