import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Phone } from './Phone';

export const PDF_PASSWORD = 'sesame';

export const PROTECTED_PDF = {
  name: 'Payslip.pdf',
  bytes: readFileSync(path.join(__dirname, '../fixtures/password-sesame.pdf')),
};

/** Imports `files` into the directory that is on screen. */
export async function importFiles(
  phone: Phone,
  files: { name: string; bytes: Uint8Array }[],
): Promise<void> {
  await phone.pressButton(/^Add to /);
  await phone.pickFiles(files, () => phone.pressButton(/^Import files/));
}
