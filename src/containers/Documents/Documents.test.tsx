import { screen, waitFor } from '@testing-library/react-native';

import {
  buildIdentityDocument,
  buildMedicalCard,
  JPEG_BYTES,
  PDF_BYTES,
} from '../../../test/builders/buildDocuments';
import { listPlaintextFiles } from '../../../test/support/listPlaintextFiles';
import {
  fillField,
  openTab,
  press,
  pressButton,
  renderUnlockedApp,
  suspendApp,
  unlockApp,
} from '../../../test/support/renderApp';
import { readStoredVault } from '../../../test/support/setUpVault';

const PHOTO = { name: null, bytes: JPEG_BYTES };

async function openDocuments(records = []) {
  const services = await renderUnlockedApp({ records });
  await openTab('Documents');
  return services;
}

async function openEditor(menuItem) {
  const services = await openDocuments();
  await pressButton('Add a document');
  await pressButton(menuItem);
  return services;
}

async function openPassportWithImage() {
  const services = await openDocuments(async ({ files }) => [
    buildIdentityDocument({
      imageFileIds: [await files.writeBytes(JPEG_BYTES)],
    }),
  ]);
  await pressButton(/^Passport/);
  return services;
}

async function addPhotos(services, ...files) {
  services.pickers.nextFiles = files;
  await pressButton('Add image');
  await pressButton('Choose from photos');
}

function waitForNoStoredFiles(services) {
  return waitFor(async () =>
    expect((await readStoredVault(services)).fileIds).toEqual([]),
  );
}

describe('an identity document', () => {
  test('is stored with a custom type and a typed birth date', async () => {
    const services = await openEditor('Identity document');
    await pressButton('Type, Passport');
    await press('radio', 'Something else');
    await fillField('Name of the document', 'Visa');
    await fillField('Holder name', ' Zoë Müller ');
    await fillField('Document number', 'V-1234567');
    await fillField('Date of birth: Day', '3/2/1951');
    await pressButton('Save');

    await screen.findByRole('button', {
      name: 'Date of birth, 3 February 1951',
    });
    expect((await readStoredVault(services)).records).toMatchObject([
      { customType: 'Visa', holderName: 'Zoë Müller', birthDate: '1951-02-03' },
    ]);
  });

  test('needs a holder and a number', async () => {
    await openEditor('Identity document');
    await pressButton('Save');
    await screen.findByText('Enter the name on the document.');
    expect(screen.getByText('Enter the document’s number.')).toBeTruthy();
  });

  test('warns of an expiry before the issue date', async () => {
    await openEditor('Identity document');
    await fillField('Issue date: Day', '1/1/2025');
    await fillField('Expiry date: Day', '1/1/2024');
    expect(screen.getByText('This is before the issue date.')).toBeTruthy();
  });

  test('masks its number until it is revealed', async () => {
    await openPassportWithImage();
    await screen.findByRole('button', { name: 'Document number, hidden' });
    await pressButton('Reveal');
    expect(
      screen.getByRole('button', { name: 'Document number, 925074821' }),
    ).toBeTruthy();
  });

  test('stores images from photos and from the camera', async () => {
    const services = await openPassportWithImage();
    await pressButton('Edit');
    await addPhotos(services, PHOTO, PHOTO);
    await pressButton('Add image');
    await pressButton('Take a photo');
    await pressButton('Take the photo');
    await screen.findByRole('button', { name: 'Remove image 4' });
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Edit' });
    const { records, fileIds } = await readStoredVault(services);
    expect(fileIds).toHaveLength(4);
    expect(records[0].imageFileIds.sort()).toEqual(fileIds.sort());
  });

  test('refuses a picked file that is not an image, and removes its copy', async () => {
    const services = await openEditor('Identity document');
    await addPhotos(services, { name: 'photo.jpg', bytes: PDF_BYTES });
    await screen.findByText(/This image can’t be read/);
    await waitFor(() => expect(listPlaintextFiles(services)).toEqual([]));
  });

  test('keeps an unsaved image across a lock', async () => {
    const services = await openEditor('Identity document');
    await addPhotos(services, PHOTO);
    await screen.findByRole('button', { name: 'Remove image 1' });
    await suspendApp(services, 60_000);
    await unlockApp();
    await pressButton('Open image 1');
    expect(
      await screen.findByRole('img', { name: 'Image 1 of 1' }),
    ).toBeTruthy();
  });

  test('frees the storage of an abandoned editor', async () => {
    const services = await openEditor('Identity document');
    await addPhotos(services, PHOTO);
    await screen.findByRole('button', { name: 'Remove image 1' });
    await pressButton('Close');
    await pressButton('Discard changes');
    await waitForNoStoredFiles(services);
  });

  test('frees the storage of a removed image', async () => {
    const services = await openPassportWithImage();
    await pressButton('Edit');
    await pressButton('Remove image 1');
    await pressButton('Save');
    await waitForNoStoredFiles(services);
  });

  test('frees its storage when it is deleted', async () => {
    const services = await openPassportWithImage();
    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete');
    await waitForNoStoredFiles(services);
  });
});

describe('the medical card', () => {
  async function showCard(fields) {
    const services = await openDocuments([buildMedicalCard(fields)]);
    await pressButton('Show medical card');
    await screen.findByText('Emergency');
    return services;
  }

  test('stores what is entered, without blank entries', async () => {
    const services = await openEditor('Medical card');
    await pressButton(/^Blood type/);
    await press('radio', 'O negative');
    await pressButton('Add allergy');
    await fillField('Allergy 1', 'Penicillin ');
    await pressButton('Add allergy');
    await pressButton('Add contact');
    await fillField('Contact 1: Phone', '+1 202 555 0142');
    await fillField('Provider', 'Example Health');
    await pressButton('Save');

    await screen.findByText('O negative · 1 allergy');
    expect((await readStoredVault(services)).records).toMatchObject([
      {
        allergies: ['Penicillin'],
        contacts: [{ phone: '+1 202 555 0142' }],
        insurance: { provider: 'Example Health', policyNumber: '' },
      },
    ]);
  });

  test('says "Not recorded" for each empty field', async () => {
    await showCard();
    expect(screen.getAllByText('Not recorded')).toHaveLength(7);
  });

  test('keeps the screen awake only while it is shown', async () => {
    const { display } = await showCard();
    expect(display.isKeptAwake).toBe(true);
    await pressButton('Close');
    await waitFor(() => expect(display.isKeptAwake).toBe(false));
  });

  test('calls a contact', async () => {
    const { links } = await showCard({
      contacts: [{ name: 'Sam', relation: '', phone: '+1 (202) 555-0142' }],
    });
    await pressButton(/^Call Sam/);
    expect(links.dialledUrls).toEqual(['tel:+12025550142']);
  });

  test('leaves out a hidden field', async () => {
    await showCard({
      customFields: [{ label: 'Portal PIN', value: '9911', hidden: true }],
    });
    expect(screen.queryByText(/Portal PIN|9911/)).toBeNull();
  });
});
