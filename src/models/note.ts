import { array, number, object, type InferType } from 'yup';

import {
  createEnumSchema,
  flagSchema,
  idSchema,
  lineSchema,
  recordBaseSchema,
  textSchema,
} from './recordBase';

const checklistItemSchema = object({
  id: idSchema,
  text: textSchema,
  checked: flagSchema,
  order: number().integer().defined(),
});

export const noteSchema = recordBaseSchema.shape({
  type: createEnumSchema(['note']),
  title: lineSchema,
  mode: createEnumSchema(['plain', 'checklist']),
  body: textSchema,
  items: array(checklistItemSchema).defined(),
});

export type Note = InferType<typeof noteSchema>;
export type ChecklistItem = InferType<typeof checklistItemSchema>;
