import { mixed } from 'yup';

import {
  createFormSchema,
  lineRule,
  textRule,
} from '../../components/form/formRules';
import {
  convertItemsToText,
  removeBlankItems,
} from '../../core/notes/checklist';
import type { RecordForm } from '../../hooks/useRecordEditor';
import { t } from '../../i18n';
import { MAX_TEXT_LENGTH } from '../../models/limits';
import type { ChecklistItem } from '../../models/note';
import type { RecordFields } from '../../models/vaultRecord';

export type NoteValues = RecordFields<'note'>;

// The stored body repeats the items, so their text shares its limit.
const itemsRule = mixed<ChecklistItem[]>().test(
  'length',
  () => t('field.tooLong', { limit: MAX_TEXT_LENGTH }),
  (items = []) =>
    items.reduce((length, item) => length + `[x] ${item.text}\n`.length, 0) <=
    MAX_TEXT_LENGTH,
);

export const noteForm: RecordForm<'note', NoteValues> = {
  type: 'note',
  schema: createFormSchema({
    title: lineRule,
    body: textRule,
    items: itemsRule,
  }),
  toValues: note => ({
    title: note?.title ?? '',
    mode: note?.mode ?? 'plain',
    body: note?.body ?? '',
    items: note?.items ?? [],
  }),
  toFields: ({ title, mode, body, items }) => ({
    title: title.trim(),
    mode,
    // A checklist's body mirrors its items, and keeps the text's layout.
    body: mode === 'checklist' ? convertItemsToText(items, body) : body,
    items: removeBlankItems(items),
  }),
};
