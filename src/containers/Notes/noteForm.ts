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
import type { RecordFields } from '../../models/vaultRecord';

export type NoteValues = RecordFields<'note'>;

export const noteForm: RecordForm<'note', NoteValues> = {
  type: 'note',
  schema: createFormSchema({ title: lineRule, body: textRule }),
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
