import { mixed, type InferType } from 'yup';

import {
  createEnumSchema,
  lineSchema,
  recordBaseSchema,
  textSchema,
} from './recordBase';

export interface ChecklistItem {
  id: string;
  text: string;
  checked: boolean;
  order: number;
}

// A yup object per item would block for 200 ms on each tick of a long list.
function isChecklist(value: unknown): value is ChecklistItem[] {
  return (
    Array.isArray(value) &&
    value.every(
      (item?: Partial<ChecklistItem>) =>
        typeof item?.id === 'string' &&
        typeof item.text === 'string' &&
        typeof item.checked === 'boolean' &&
        Number.isInteger(item.order),
    )
  );
}

export const noteSchema = recordBaseSchema.shape({
  type: createEnumSchema(['note']),
  title: lineSchema,
  mode: createEnumSchema(['plain', 'checklist']),
  body: textSchema,
  items: mixed(isChecklist).defined(),
});

export type Note = InferType<typeof noteSchema>;
