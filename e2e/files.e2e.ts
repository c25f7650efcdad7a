import assert from 'node:assert/strict';

import {
  importFiles,
  PDF_PASSWORD,
  PROTECTED_PDF,
} from './support/importFiles';
import { testOnPhone } from './support/testOnPhone';

const ZOOM_DURATION_MS = 600;

testOnPhone(
  'opens a protected PDF with its password',
  { vault: 'empty' },
  async phone => {
    await phone.openTab('Documents');
    await importFiles(phone, [PROTECTED_PDF]);
    await phone.pressButton(/^Payslip/);

    await phone.fillField('PDF password', PDF_PASSWORD);
    await phone.pressButton('Open');

    await phone.waitForText('Page 1 of 1');
  },
);

testOnPhone('a double tap enlarges an image', {}, async phone => {
  await phone.openTab('Documents');
  await phone.pressButton(/^Passport/);
  await phone.pressButton('Open image 1');
  const image = phone.page.locator('[role=img][aria-label="Image 1 of 2"]');
  const getWidth = async () => (await image.boundingBox())?.width ?? 0;
  await image.waitFor();
  const initialWidth = await getWidth();

  await image.dblclick({ delay: 40 });
  await phone.getByRole('button', 'Zoom out').waitFor();
  await phone.page.waitForTimeout(ZOOM_DURATION_MS);

  assert.ok((await getWidth()) > 2 * initialWidth);
});

testOnPhone('the date picker fills a date field', {}, async phone => {
  await phone.openTab('Documents');
  await phone.pressButton(/^Passport/);
  await phone.pressButton('Edit');
  await phone.pressButton('Pick Date of birth from a calendar');

  await phone.getByRole('combobox', 'Year wheel').selectOption('1951');

  await phone.waitForText('14 June 1951');
});
