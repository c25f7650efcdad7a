import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  convertItemsToText,
  convertTextToItems,
  countTextLines,
  editItemText,
  moveItem,
  renumberItems,
} from '../../core/notes/checklist';
import { createId } from '../../core/records/createRecord';
import type { RecordEditor } from '../../hooks/useRecordEditor';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { MAX_CHECKLIST_ITEM_COUNT } from '../../models/limits';
import type { ChecklistItem, Note } from '../../models/note';
import type { NoteValues } from './noteForm';

export type ItemAction =
  | { type: 'focus' | 'toggle' | 'remove' | 'removeAndFocusPrevious' }
  | { type: 'edit'; text: string }
  | { type: 'move'; offset: number };

/** Checking and reordering save at once; typing waits for Save. */
export function useChecklist(editor: RecordEditor<NoteValues>) {
  const { crypto, haptics } = useServices();
  const { showToast } = useToast();
  const { values, setValues } = editor.formik;
  const [activeItem, setActiveItem] = useState({
    id: null as string | null,
    needsFocus: false,
  });
  const createItemId = () => createId(crypto);
  const { items } = values;

  /** Checked before any item is made, so that a huge paste is refused at once. */
  function checkItemCount(itemCount: number): boolean {
    const limit = MAX_CHECKLIST_ITEM_COUNT;
    if (itemCount > limit) {
      showToast(t('notes.tooManyItems', { limit }), 'error');
    }
    return itemCount <= limit;
  }

  function setItems(nextItems: ChecklistItem[], itemId: string | null) {
    if (itemId !== activeItem.id) {
      setActiveItem({ id: itemId, needsFocus: true });
    }
    void setValues({ ...values, mode: 'checklist', items: nextItems });
  }

  function addItem() {
    if (!checkItemCount(items.length + 1)) {
      return;
    }
    const id = createItemId();
    setItems(
      [...items, { id, text: '', checked: false, order: items.length }],
      id,
    );
  }

  function setMode(mode: Note['mode']) {
    if (mode === values.mode) {
      return;
    }
    if (mode === 'plain') {
      const body = convertItemsToText(items, values.body);
      void setValues({ ...values, mode, body, items: [] });
    } else if (checkItemCount(countTextLines(values.body))) {
      setItems(convertTextToItems(values.body, createItemId), null);
    }
  }

  // Stable, so that typing in one row does not render the others again.
  const runItemAction = useLatestCallback((id: string, action: ItemAction) => {
    const index = items.findIndex(item => item.id === id);
    const getOtherItems = () =>
      renumberItems(items.filter(item => item.id !== id));
    switch (action.type) {
      case 'focus':
        return setActiveItem({ id, needsFocus: false });
      case 'toggle':
        haptics.trigger('selection');
        return editor.applyChanges({
          items: items.map(item =>
            item.id === id ? { ...item, checked: !item.checked } : item,
          ),
        });
      case 'edit': {
        if (!checkItemCount(items.length - 1 + countTextLines(action.text))) {
          return;
        }
        const result = editItemText(items, id, action.text, createItemId);
        return setItems(result.items, result.lastItemId);
      }
      case 'move':
        return editor.applyChanges({
          items: moveItem(items, index, index + action.offset),
        });
      case 'remove':
        return setItems(getOtherItems(), null);
      case 'removeAndFocusPrevious':
        return setItems(getOtherItems(), items[index - 1]?.id ?? null);
    }
  });

  return { items, activeItem, addItem, setMode, runItemAction };
}
