import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildChecklist, buildNote } from '../../../test/builders/buildNote';
import {
  fillField,
  openTab,
  press,
  pressButton,
  renderUnlockedApp,
} from '../../../test/support/renderApp';
import { readStoredVault } from '../../../test/support/setUpVault';
import { MAX_CHECKLIST_ITEM_COUNT, MAX_TEXT_LENGTH } from '../../models/limits';

async function openNote(note) {
  const services = await renderUnlockedApp({ records: [note] });
  await openTab('Notes');
  await pressButton(note.title);
  return services;
}

async function expectStoredItems(services, expectedItems) {
  await waitFor(async () => {
    const [note] = (await readStoredVault(services)).records;
    expect(note.items).toMatchObject(expectedItems);
  });
}

test('a tap checks an item off and saves it', async () => {
  const services = await openNote(buildChecklist(['Milk', 'Eggs']));
  await press('checkbox', 'Eggs');

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  await expectStoredItems(services, [{ checked: false }, { checked: true }]);
});

test('pasting several lines makes several items', async () => {
  const services = await openNote(buildChecklist(['Milk']));
  await pressButton('Add item');
  await fillField('Item 2', 'Eggs\nBread\n');
  await pressButton('Save');

  await expectStoredItems(services, [
    { text: 'Milk' },
    { text: 'Eggs' },
    { text: 'Bread' },
  ]);
});

test('the item that is being edited can be removed', async () => {
  const services = await openNote(buildChecklist(['Milk', 'Eggs']));
  await act(async () => fireEvent(screen.getByLabelText('Item 1'), 'focus'));
  await pressButton('Remove Milk');
  await pressButton('Save');

  await expectStoredItems(services, [{ text: 'Eggs', order: 0 }]);
});

test('a screen reader can move an item', async () => {
  const services = await openNote(buildChecklist(['Milk', 'Eggs']));
  await act(async () =>
    fireEvent(screen.getByLabelText('Reorder Eggs'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    }),
  );

  await expectStoredItems(services, [{ text: 'Eggs' }, { text: 'Milk' }]);
});

test('switching to text and back keeps what was checked', async () => {
  await openNote(buildChecklist(['Milk', 'Eggs']));
  await press('checkbox', 'Milk');
  await press('radio', 'Text');
  await press('radio', 'Checklist');

  expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
});

test('text with too many lines stays text, and says why', async () => {
  const body = 'line\n'.repeat(MAX_CHECKLIST_ITEM_COUNT + 1);
  await openNote(buildNote({ body }));
  await press('radio', 'Checklist');

  expect(await screen.findByText(/up to 5,000 items/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note').props.value).toBe(body);
});

test('an item past the length limit is refused with the limit', async () => {
  await openNote(buildChecklist(['Milk']));
  await fillField('Item 1', 'x'.repeat(MAX_TEXT_LENGTH));

  expect(await screen.findByText(/limit is 2,000,000/)).toBeOnTheScreen();
});

test('a 500-item checklist mounts only its first rows', async () => {
  await openNote(
    buildChecklist(Array.from({ length: 500 }, (_, index) => `Task ${index}`)),
  );

  await screen.findByText('0 of 500 done');
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});
