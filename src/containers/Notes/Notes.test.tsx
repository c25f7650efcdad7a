import { screen, waitFor } from '@testing-library/react-native';

import { buildNote } from '../../../test/builders/buildNote';
import {
  fillField,
  openTab,
  press,
  pressButton,
  renderUnlockedApp,
} from '../../../test/support/renderApp';
import { readStoredVault } from '../../../test/support/setUpVault';

const RECOVERY_CODE = '7KQ2-M9XD-41PA';
const recoveryNote = buildNote({
  title: 'Recovery',
  customFields: [{ label: 'Code', value: RECOVERY_CODE, hidden: true }],
});

async function openNotes(records = []) {
  const services = await renderUnlockedApp({ records });
  await openTab('Notes');
  return services;
}

function getTileLabels(pattern) {
  return screen
    .getAllByRole('button', { name: pattern })
    .map(tile => tile.props['aria-label'] ?? tile.props.accessibilityLabel);
}

test('stores a new note with a hidden field', async () => {
  const services = await openNotes();
  await pressButton('Add a note');
  await fillField('Title', ' Mail ');
  await pressButton('Add field');
  await fillField('Field name', 'Code');
  await fillField('Field value', ' two  spaces ');
  await press('switch', 'Hidden');
  await pressButton('Save');

  await screen.findByText('1 hidden field');
  expect((await readStoredVault(services)).records).toMatchObject([
    {
      title: 'Mail',
      customFields: [{ label: 'Code', value: ' two  spaces ', hidden: true }],
    },
  ]);
});

test('gives a new note the next palette', async () => {
  const services = await openNotes([buildNote({ palette: 3 })]);
  await pressButton('New note');
  await fillField('Title', 'Second');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Second' });
  const { records } = await readStoredVault(services);
  expect(records.find(note => note.title === 'Second').palette).toBe(4);
});

test('masks a hidden field until it is tapped', async () => {
  await openNotes([recoveryNote]);
  await pressButton('Recovery');
  expect(screen.queryByDisplayValue(RECOVERY_CODE)).toBeNull();

  await pressButton('Code, hidden');
  expect(screen.getByDisplayValue(RECOVERY_CODE)).toBeOnTheScreen();
});

test('copies a hidden field for 60 seconds', async () => {
  const { clipboard, clock } = await openNotes([recoveryNote]);
  await pressButton('Recovery');
  await pressButton('Copy Code');

  clock.advance(59_000);
  expect(clipboard.text).toBe(RECOVERY_CODE);
  clock.advance(1_000);
  expect(clipboard.text).toBe('');
});

test('lists pinned notes first, then the newest', async () => {
  await openNotes([
    buildNote({ title: 'List A', updatedAt: '2026-02-01T00:00:00.000Z' }),
    buildNote({ title: 'List B', updatedAt: '2026-03-01T00:00:00.000Z' }),
    buildNote({
      title: 'List C',
      updatedAt: '2026-01-01T00:00:00.000Z',
      pinned: true,
    }),
  ]);

  await waitFor(() =>
    expect(getTileLabels(/^List/)).toEqual([
      'List C, Pinned',
      'List B',
      'List A',
    ]),
  );
});

test('the star saves at once, and the filter follows it', async () => {
  await openNotes([
    buildNote({ title: 'List A' }),
    buildNote({ title: 'List B' }),
  ]);
  await pressButton('List B');
  await pressButton('Add to favourites');
  await pressButton('Back');
  await press('radio', 'Favourites');

  await waitFor(() =>
    expect(getTileLabels(/^List/)).toEqual(['List B, Favourite']),
  );
});

test('deletes a note after a confirmation that names it', async () => {
  const services = await openNotes([recoveryNote]);
  await pressButton('Recovery');
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete “Recovery”?');
  await pressButton('Delete');

  await screen.findByText('No notes yet');
  expect((await readStoredVault(services)).records).toEqual([]);
});
