import { testOnPhone } from './support/testOnPhone';

testOnPhone(
  'the panel replaces a vault that this version cannot open',
  { vault: 'empty', isLocked: true },
  async phone => {
    const { page } = phone;
    await phone.restartApp({ storageAction: 'damageHeader' });
    await page.evaluate(() =>
      localStorage.setItem('deviceState', '{"isDiskFull":true,"removed":1}'),
    );
    await page.goto(new URL('/', page.url()).href);

    await phone.pressButton('Load sample vault');

    await page
      .frameLocator('iframe')
      .getByText('Enter your passcode')
      .waitFor();
  },
);
