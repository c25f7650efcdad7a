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

function getTextLines(text: string): string[] {
  return text.split(LINE_BREAK).filter(line => !isBlank(line));
}

export function countTextLines(text: string): number {
  return getTextLines(text).length;
}

/** Makes an item of each line that has text. "[x] " marks it as checked. */
export function convertTextToItems(
  text: string,
  createId: CreateId,
): ChecklistItem[] {
  return getTextLines(text).map((line, order) => ({
    id: createId(),
    ...parseLine(line),
    order,
  }));
}

/**
 * Reverses `convertTextToItems`. An item that `previousText` has as a line gets
 * that line back, with its indentation, bullet and preceding blank lines.
 */
export function convertItemsToText(
  items: ChecklistItem[],
  previousText: string,
): string {
  const sourcesByText = new Map<
    string,
    { blankLines: string[]; line: string }[]
  >();
  let blankLines: string[] = [];
  for (const line of previousText.split(LINE_BREAK)) {
    if (isBlank(line)) {
      blankLines.push(line);
    } else {
      const { text } = parseLine(line);
      const sources = sourcesByText.get(text) ?? [];
      sources.push({ blankLines, line });
      sourcesByText.set(text, sources);
      blankLines = [];
    }
  }

  const lines = removeBlankItems(items).flatMap(item => {
    const line = { text: item.text.trim(), checked: item.checked };
    const source = sourcesByText.get(line.text)?.shift();
    if (!source) {
      return [formatLine(line)];
    }
    const isUnchanged = parseLine(source.line).checked === line.checked;
    const bullet = LINE_PREFIX.exec(source.line)?.[1];
    return [
      ...source.blankLines,
      isUnchanged ? source.line : formatLine(line, bullet),
    ];
  });
  return (previousText === '' ? lines : [...lines, ...blankLines]).join('\n');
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
