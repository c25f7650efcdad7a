import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'settings',
    deviceState: { permissionAnswer: 'denied' },
    async run(phone, capture) {
      await phone.openTab('Settings');
      const toggle = phone.getByRole('switch', /^Expiry reminders/);
      await toggle.evaluate(row => row.scrollIntoView({ block: 'center' }));
      await capture('off');
      await toggle.click();
      await phone.waitForText(/^Notifications are off/);
      await capture('denied');
      await phone.setDeviceState({ notificationPermission: 'granted' });
      await toggle.click();
      await capture('on');
      await toggle.click();
      await phone.setDeviceState({ isSchedulerFailing: true });
      await toggle.click();
      await phone.waitForText(/^Some reminders/);
      await capture('failed');
    },
  },
];
