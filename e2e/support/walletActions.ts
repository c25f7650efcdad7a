import type { Phone } from './Phone';

export async function openNewCard(phone: Phone, menuTitle: string) {
  await phone.pressButton('Add to your wallet');
  await phone.pressButton(new RegExp(`^${menuTitle},`));
}

export async function chooseFormat(phone: Phone, formatName: string) {
  await phone.pressButton(/^Barcode type/);
  await phone.press('radio', new RegExp(`^${formatName},`));
  await phone.getByRole('button', `Barcode type, ${formatName}`).waitFor();
}

/** Ends on the new card's detail screen. */
export async function addLoyaltyCard(
  phone: Phone,
  card: { name: string; formatName: string; code: string },
) {
  await openNewCard(phone, 'Loyalty or other card');
  await phone.fillField('Name', card.name);
  await chooseFormat(phone, card.formatName);
  await phone.fillField('Card number', card.code);
  await phone.pressButton('Save');
  await phone.getByRole('button', 'Show to scan').waitFor();
}
