import { createPdf } from '../../dev/sampleVault/createPdf';
import { importFiles, PROTECTED_PDF } from '../support/importFiles';
import type { Phone } from '../support/Phone';
import type { Scene } from '../support/scene';
import { pauseCipher, removeStoredFiles } from '../support/storageFaults';

const MEGABYTE = 1024 * 1024;

async function openHomeDirectory(phone: Phone) {
  await phone.openTab('Documents');
  await phone.pressButton(/^Home, /);
}

export const scenes: Scene[] = [
  {
    name: 'browse',
    async run(phone, capture) {
      await openHomeDirectory(phone);
      await capture('directory');
      await phone.pressButton(/^Garden\.jpg/);
      await capture('image');
      await phone.pressButton('Back');
      await phone.pressButton(/^Inventory\.pdf/);
      await phone.waitForText('Page 1 of 3');
      await capture('pdf');
      await phone.pressButton('More actions');
      await capture('menu');
      await phone.pressButton('Rename');
      await capture('rename');
      await phone.pressButton('Close');
      await phone.pressButton('More actions');
      await phone.pressButton('Move');
      await capture('move');
    },
  },
  {
    name: 'directories',
    async run(phone, capture) {
      await openHomeDirectory(phone);
      await phone.pressButton('Add to Home');
      await phone.pressButton('New folder');
      await phone.fillField(
        'Name',
        'Договоры и квитанции за последние десять лет',
      );
      await phone.press('radio', 'Scales');
      await capture('directory-editor');
      await phone.pressButton('Save');
      await phone.pressButton(/^Договоры/);
      await capture('empty-directory');
      await phone.pressButton('Back');
      await phone.pressButton('More actions');
      await phone.pressButton('Delete');
      await capture('delete');
    },
  },
  {
    name: 'failures',
    vault: 'empty',
    async run(phone, capture) {
      await phone.openTab('Documents');
      await importFiles(phone, [
        PROTECTED_PDF,
        {
          name: '契約書の写し（途中で切れたもの）.pdf',
          bytes: Buffer.from('%PDF-1.4'),
        },
        { name: 'Budget.xlsx', bytes: Buffer.from('PK\x03\x04') },
        { name: 'Empty.pdf', bytes: new Uint8Array() },
      ]);
      await phone.waitForText('2 files weren’t added');
      await capture('refused');
      await phone.pressButton('Dismiss');
      await phone.pressButton(/^契約書/);
      await phone.waitForText('This file can’t be shown');
      await capture('unreadable');
      await phone.pressButton('Back');
      await phone.pressButton(/^Payslip/);
      await phone.fillField('PDF password', 'guess');
      await phone.pressButton('Open');
      await phone.waitForText(/That password/);
      await capture('pdf-password');
      await phone.pressButton('Back');
      await phone.setDeviceState({ isDiskFull: true });
      await phone.pressButton('Add to Documents');
      await phone.pressButton('Scan a page');
      await capture('camera');
      await phone.pressButton('Take the photo');
      await phone.waitForText(/out of space/);
      await capture('disk-full');
      await phone.setDeviceState({ cameraPermission: 'denied' });
      await phone.pressButton('Add to Documents');
      await phone.pressButton('Scan a page');
      await capture('camera-denied');
    },
  },
  {
    name: 'interrupted',
    async run(phone, capture) {
      await phone.openTab('Documents');
      await pauseCipher(phone, '100%');
      await importFiles(phone, [
        PROTECTED_PDF,
        { ...PROTECTED_PDF, name: 'Справка о доходах за прошлый год.pdf' },
      ]);
      await phone.waitForText(/100%/);
      await phone.restartApp();
      await phone.unlock();
      await phone.openTab('Documents');
      await phone.waitForText(/weren’t added/);
      await capture('interrupted');
    },
  },
  {
    name: 'damaged',
    async run(phone, capture) {
      await removeStoredFiles(phone);
      await openHomeDirectory(phone);
      await phone.pressButton(/^Garden\.jpg/);
      await phone.waitForText(/This file is damaged/);
      await capture('damaged');
    },
  },
  {
    name: 'importing',
    async run(phone, capture) {
      await openHomeDirectory(phone);
      await phone.pressButton('Add to Home');
      const [chooser] = await Promise.all([
        phone.page.waitForEvent('filechooser'),
        phone.pressButton(/^Import files/),
      ]);
      // The page creates the files, since Playwright passes at most 50 MB.
      await chooser.element().evaluate(
        (input: HTMLInputElement, { header, sizes }) => {
          const transfer = new DataTransfer();
          for (const [name, size] of Object.entries(sizes)) {
            const parts = [new Uint8Array(header), new Uint8Array(size)];
            transfer.items.add(new File(parts, name));
          }
          input.files = transfer.files;
          input.dispatchEvent(new Event('change'));
        },
        {
          header: [...createPdf('Floor plan')],
          sizes: {
            'Survey.pdf': 100 * MEGABYTE,
            'Floor plan.pdf': 60 * MEGABYTE,
          },
        },
      );
      await phone.waitForText('Encrypting Floor plan.pdf');
      await phone.waitForText(/ [2-9]\d%$/);
      await capture('importing');
    },
  },
];
