import fc from 'fast-check';

import {
  convertItemsToText,
  convertTextToItems,
  editItemText,
  moveItem,
} from './checklist';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 500 };
let idCount = 0;
const createId = () => `item-${idCount++}`;
const getLines = items => items.map(({ text, checked }) => ({ text, checked }));
const getTexts = items => items.map(item => item.text);

const lineArbitrary = fc.string({
  unit: fc.constantFrom('a', 'é', ' ', '- ', '[x] ', '[ ] ', '•'),
});

test('any text survives a switch to a checklist and back', () => {
  fc.assert(
    fc.property(fc.array(lineArbitrary), lines => {
      const text = lines.join('\n');
      expect(convertItemsToText(convertTextToItems(text, createId), text)).toBe(
        text,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('any checklist survives a switch to text and back', () => {
  const itemArbitrary = fc.record({
    text: lineArbitrary.map(text => text.trim()).filter(Boolean),
    checked: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(itemArbitrary), items => {
      const text = convertItemsToText(items, '');
      expect(getLines(convertTextToItems(text, createId))).toEqual(items);
    }),
    PROPERTY_OPTIONS,
  );
});

test('checking an item keeps the blank lines and bullets of the text', () => {
  const text = 'Shop\n\n  - Milk\n  - Eggs';
  const items = convertTextToItems(text, createId);
  items[1].checked = true;

  expect(convertItemsToText(items, text)).toBe(
    'Shop\n\n  - [x] Milk\n  - Eggs',
  );
});

test('a deleted item does not stay in the text', () => {
  const text = 'Milk\nSecret';
  const [milk] = convertTextToItems(text, createId);

  expect(convertItemsToText([milk], text)).toBe('Milk');
});

test('Return adds an empty item after the current one', () => {
  const items = convertTextToItems('Milk\nEggs', createId);
  const result = editItemText(items, items[0].id, 'Milk\n', createId);

  expect(getTexts(result.items)).toEqual(['Milk', '', 'Eggs']);
  expect(result.lastItemId).toBe(result.items[1].id);
});

test('a pasted list becomes one item a line', () => {
  const items = [{ id: 'new', text: '', checked: false, order: 0 }];
  const pasted = '- [x] Milk\r\n\r\n• Eggs\r\n  Bread ';

  expect(getLines(editItemText(items, 'new', pasted, createId).items)).toEqual([
    { text: 'Milk', checked: true },
    { text: 'Eggs', checked: false },
    { text: 'Bread', checked: false },
  ]);
});

test('moving an item renumbers the list', () => {
  const items = moveItem(convertTextToItems('a\nb\nc', createId), 2, 0);

  expect(items).toMatchObject([
    { text: 'c', order: 0 },
    { text: 'a', order: 1 },
    { text: 'b', order: 2 },
  ]);
});

test('adding and moving items keeps the layout of the other lines', () => {
  const text = 'Trip\n\n- socks\n  - wool\n- 5 °C at night';
  const hat = { id: 'hat', text: 'hat', checked: false, order: 4 };
  const items = moveItem([...convertTextToItems(text, createId), hat], 4, 3);

  expect(convertItemsToText(items, text)).toBe(
    'Trip\n\n- socks\n  - wool\nhat\n- 5 °C at night',
  );
});
