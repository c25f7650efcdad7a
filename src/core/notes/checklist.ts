import type { ChecklistItem } from '../../models/note';

type Line = Pick<ChecklistItem, 'text' | 'checked'>;
type CreateId = () => string;

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** Indentation, a bullet, then a Markdown check box; each is optional. */
const LINE_PREFIX = /^(\s*(?:[-*•]\s+(?=\S))?)(?:\[([ xX])\]\s+(?=\S))?/;

function isBlank(line: string): boolean {
  return line.trim() === '';
}

function parseLine(line: string): Line {
  const [prefix = '', , mark = ' '] = LINE_PREFIX.exec(line) ?? [];
  return { text: line.slice(prefix.length).trim(), checked: mark !== ' ' };
}

function formatLine({ text, checked }: Line, bullet = ''): string {
  if (checked) {
    return `${bullet}[x] ${text}`;
  }
  // An empty box protects text that itself starts like a bullet or a box.
  const line = `${bullet}${text}`;
  return parseLine(line).text === text ? line : `${bullet}[ ] ${text}`;
}

export function renumberItems(items: ChecklistItem[]): ChecklistItem[] {
  return items.map((item, order) =>
    item.order === order ? item : { ...item, order },
  );
}

export function removeBlankItems(items: ChecklistItem[]): ChecklistItem[] {
  return renumberItems(items.filter(item => !isBlank(item.text)));
}

/** Makes an item of each line that has text. "[x] " marks it as checked. */
export function convertTextToItems(
  text: string,
  createId: CreateId,
): ChecklistItem[] {
  return text
    .split(LINE_BREAK)
    .filter(line => !isBlank(line))
    .map((line, order) => ({ id: createId(), ...parseLine(line), order }));
}

/**
 * Reverses `convertTextToItems`. While the items still match `previousText`,
 * its blank lines, indentation and bullets are kept.
 */
export function convertItemsToText(
  items: ChecklistItem[],
  previousText: string,
): string {
  const lines = removeBlankItems(items).map(({ text, checked }) => ({
    text: text.trim(),
    checked,
  }));
  const previousLines = previousText.split(LINE_BREAK);
  const previousTexts = previousLines
    .filter(line => !isBlank(line))
    .map(line => parseLine(line).text);
  const isUnchanged =
    previousTexts.length === lines.length &&
    lines.every((line, index) => line.text === previousTexts[index]);
  if (!isUnchanged) {
    return lines.map(line => formatLine(line)).join('\n');
  }

  let lineIndex = 0;
  return previousLines
    .map(previous => {
      const line = isBlank(previous) ? undefined : lines[lineIndex++];
      return line && line.checked !== parseLine(previous).checked
        ? formatLine(line, LINE_PREFIX.exec(previous)?.[1])
        : previous;
    })
    .join('\n');
}

/**
 * Sets an item's text. Return, or a paste of several lines, continues in new
 * items after it; `lastItemId` is the one in which typing goes on.
 */
export function editItemText(
  items: ChecklistItem[],
  itemId: string,
  text: string,
  createId: CreateId,
): { items: ChecklistItem[]; lastItemId: string } {
  const [first = '', ...rest] = text.split(LINE_BREAK);
  const addedItems = rest
    .filter((line, index) => !isBlank(line) || index === rest.length - 1)
    .map(line => ({ id: createId(), ...parseLine(line), order: 0 }));

  function editItem(item: ChecklistItem): ChecklistItem {
    const isPastedList = rest.length > 0 && item.text === '';
    return { ...item, ...(isPastedList ? parseLine(first) : { text: first }) };
  }

  return {
    items: renumberItems(
      items.flatMap(item =>
        item.id === itemId ? [editItem(item), ...addedItems] : [item],
      ),
    ),
    lastItemId: addedItems.at(-1)?.id ?? itemId,
  };
}

export function moveItem(
  items: ChecklistItem[],
  fromIndex: number,
  toIndex: number,
): ChecklistItem[] {
  const reordered = [...items];
  reordered.splice(Math.max(toIndex, 0), 0, ...reordered.splice(fromIndex, 1));
  return renumberItems(reordered);
}
