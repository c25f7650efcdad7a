import type { Phone } from './Phone';

async function getHandleCenter({ page }: Phone, text: string) {
  const handle = page.getByRole('button', { name: `Reorder ${text}` });
  await handle.hover({ trial: true });
  const box = await handle.boundingBox();
  if (!box) {
    throw new Error(`item "${text}" has no visible drag handle`);
  }
  return [box.x + box.width / 2, box.y + box.height / 2] as const;
}

/** Drags the item over `targetText`, and leaves the pointer down. */
export async function dragChecklistItem(
  phone: Phone,
  text: string,
  targetText: string,
): Promise<void> {
  const target = await getHandleCenter(phone, targetText);
  const { mouse } = phone.page;
  await mouse.move(...(await getHandleCenter(phone, text)));
  await mouse.down();
  await phone.page
    .locator('[style*="box-shadow"]', { has: phone.page.getByRole('checkbox') })
    .waitFor();
  await mouse.move(...target, { steps: 30 });
}
