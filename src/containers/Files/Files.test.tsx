import { act, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import {
  buildDirectory,
  buildVaultFile,
  PDF_BYTES,
} from '../../../test/builders/buildDocuments';
import { listPlaintextFiles } from '../../../test/support/listPlaintextFiles';
import {
  fillField,
  findLockScreen,
  openTab,
  press,
  pressButton,
  renderUnlockedApp,
  suspendApp,
} from '../../../test/support/renderApp';
import { readStoredVault } from '../../../test/support/setUpVault';

async function openDocuments(records = []) {
  const services = await renderUnlockedApp({ records });
  await openTab('Documents');
  return services;
}

async function createDirectory(name) {
  await pressButton(/^Add to /);
  await pressButton('New folder');
  await fillField('Name', name);
  await pressButton('Save');
}

async function importFile(services, file) {
  services.pickers.nextFiles = [file];
  await pressButton(/^Add to /);
  await pressButton(/^Import files/);
}

async function openPdf() {
  const services = await openDocuments(async ({ files }) => [
    buildVaultFile({ contentFileId: await files.writeBytes(PDF_BYTES) }),
  ]);
  await pressButton(/^Lease\.pdf/);
  await waitFor(() => services.views.getProps('PdfView'));
  return services;
}

test('acceptance 10: deleting a folder removes its subfolder, its PDF and the storage', async () => {
  const services = await openDocuments();
  await createDirectory('A');
  await pressButton('A, Empty');
  await createDirectory('B');
  await pressButton('B, Empty');
  await screen.findByText('No files yet');
  await importFile(services, { name: 'Lease.pdf', bytes: PDF_BYTES });
  await screen.findByText('Lease.pdf');
  expect((await readStoredVault(services)).fileIds).toHaveLength(2);

  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Actions for A');
  await pressButton('Delete');
  await screen.findByText(/erases the 1 folder and 1 file inside/);
  await pressButton('Delete');

  await screen.findByText('Deleted.');
  expect(screen.getByText('No documents yet')).toBeTruthy();
  expect(await readStoredVault(services)).toEqual({ records: [], fileIds: [] });
  expect(listPlaintextFiles(services)).toEqual([]);
});

test('names the file and the cause of a refused import', async () => {
  const services = await openDocuments();
  await importFile(services, {
    name: 'Notes.txt',
    bytes: Buffer.from('hello'),
  });
  await screen.findByText('Notes.txt');
  expect(screen.getByText(/isn’t supported/)).toBeTruthy();
});

test('shows a running import after leaving its folder', async () => {
  const services = await openDocuments([buildDirectory('A')]);
  services.thumbnailer.renderPdf = () => new Promise(() => undefined);
  await pressButton('A, Empty');
  await importFile(services, { name: 'Lease.pdf', bytes: PDF_BYTES });
  await pressButton('Back');
  expect(
    await screen.findByRole('progressbar', { name: 'Encrypting Lease.pdf' }),
  ).toBeTruthy();
});

test('stores a scan in the open folder', async () => {
  const services = await openDocuments([buildDirectory('A')]);
  await pressButton('A, Empty');
  await pressButton('Add to A');
  await pressButton('Scan a page');
  await pressButton('Take the photo');

  await screen.findByText('File added.');
  expect((await readStoredVault(services)).records).toContainEqual(
    expect.objectContaining({ directoryId: 'A', mime: 'image/jpeg' }),
  );
});

test('the camera leads back to the other ways of adding a file', async () => {
  await openDocuments();
  await pressButton(/^Add to /);
  await pressButton('Scan a page');
  await pressButton('Add it another way');

  await screen.findByRole('button', { name: 'Choose from photos' });
  expect(screen.queryByText('Fit it inside the frame')).toBeNull();
});

test('renames a file', async () => {
  const services = await openDocuments([buildVaultFile()]);
  await pressButton('Actions for Lease.pdf');
  await pressButton('Rename');
  await fillField('Name', ' 2026/27 lease ');
  await pressButton('Save');

  await screen.findByRole('button', { name: /^2026\/27 lease, PDF/ });
  expect((await readStoredVault(services)).records).toMatchObject([
    { name: '2026/27 lease' },
  ]);
});

test('a renamed file is the newer version for a restore', async () => {
  const file = buildVaultFile();
  const services = await openDocuments([file]);
  await pressButton('Actions for Lease.pdf');
  await pressButton('Rename');
  await fillField('Name', 'Renamed');
  await pressButton('Save');

  await screen.findByRole('button', { name: /^Renamed, PDF/ });
  const [{ updatedAt }] = (await readStoredVault(services)).records;
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(file.updatedAt));
});

test('moves a file into a folder', async () => {
  await openDocuments([buildDirectory('A'), buildVaultFile()]);
  await pressButton('Actions for Lease.pdf');
  await pressButton('Move');
  await pressButton('A, Empty');
  await pressButton('Move here');
  expect(await screen.findByRole('button', { name: 'A, 1 item' })).toBeTruthy();
});

test('does not offer a folder as its own destination', async () => {
  await openDocuments([buildDirectory('A'), buildDirectory('B')]);
  await pressButton('Actions for A');
  await pressButton('Move');
  await screen.findByRole('button', { name: 'B, Empty' });
  expect(screen.queryByRole('button', { name: 'A, Empty' })).toBeNull();
});

test('opens a favourite 50 levels deep, and its ancestor from the breadcrumb', async () => {
  await openDocuments(
    Array.from({ length: 50 }, (_, index) =>
      buildDirectory(`L${index + 1}`, index === 0 ? null : `L${index}`, {
        favourite: index === 49,
      }),
    ),
  );
  await press('radio', 'Favourites');
  await pressButton(/^L50, Files › L1 › L2/);
  await press('link', 'L7');
  expect(
    await screen.findByRole('button', { name: 'L8, 1 item' }),
  ).toBeTruthy();
});

test('goes back to the tab from an ancestor that the breadcrumb opened', async () => {
  await openDocuments([buildDirectory('A'), buildDirectory('B', 'A')]);
  await pressButton('A, 1 item');
  await pressButton('B, Empty');
  await press('link', 'Files');
  await screen.findByRole('button', { name: 'Add to Files' });
  await pressButton('Back');
  expect(
    await screen.findByRole('button', { name: 'Add to Documents' }),
  ).toBeTruthy();
});

test('renders only the visible part of 5,000 files', async () => {
  await openDocuments(
    Array.from({ length: 5000 }, (_, index) =>
      buildVaultFile({ name: `Scan ${index}` }),
    ),
  );
  await screen.findByText('Scan 0');
  expect(screen.getAllByText(/^Scan \d+$/).length).toBeLessThan(100);
});

test('hands the PDF view the decrypted file', async () => {
  const { views } = await openPdf();
  const content = readFileSync(
    views.getProps('PdfView').uri.replace('file://', ''),
  );
  expect(content.equals(PDF_BYTES)).toBe(true);
});

test('shows the page count of a PDF', async () => {
  const { views } = await openPdf();
  act(() => views.getProps('PdfView').onLoad(3));
  expect(screen.getByText('Page 1 of 3')).toBeTruthy();
});

test('passes a typed password to the PDF view unchanged', async () => {
  const { views } = await openPdf();
  act(() => views.getProps('PdfView').onError('password'));
  await fillField('PDF password', ' open sesame');
  await pressButton('Open');
  expect(views.getProps('PdfView').password).toBe(' open sesame');
});

test('closing a preview removes its plaintext', async () => {
  const services = await openPdf();
  await pressButton('Back');
  await waitFor(() => expect(listPlaintextFiles(services)).toEqual([]));
});

test('a lock removes the plaintext of an open preview', async () => {
  const services = await openPdf();
  await suspendApp(services, 60_000);
  await findLockScreen();
  expect(listPlaintextFiles(services)).toEqual([]);
});

test('reports a file whose storage is damaged', async () => {
  await openDocuments([buildVaultFile()]);
  await pressButton(/^Lease\.pdf/);
  expect(await screen.findByText(/This file is damaged/)).toBeTruthy();
});
