import { z } from 'zod/v3';

import { MAX_LENGTH } from './limits';
import { formatInteger, isWithinLength, removeInvisibleCharacters } from './text';

function createTextSchema(subject: string, maxLength: number, emptyMessage?: string): z.ZodType<string> {
  const lengthMessage = `${subject} can be up to ${formatInteger(maxLength)} characters.`;
  const schema = z.string().refine((text) => isWithinLength(text, maxLength), lengthMessage);
  return emptyMessage === undefined
    ? schema
    : schema.refine((text) => removeInvisibleCharacters(text).trim() !== '', emptyMessage);
}

/** Rules for each text field, shared by forms and record schemas. Their messages are shown to the user. */
export const FIELD_SCHEMAS = {
  title: createTextSchema('A title', MAX_LENGTH.title, 'Give your project a title.'),
  category: createTextSchema('A category', MAX_LENGTH.category),
  nextStep: createTextSchema('A next step', MAX_LENGTH.nextStep),
  notes: createTextSchema('Notes', MAX_LENGTH.notes),
  caption: createTextSchema('A caption', MAX_LENGTH.caption),
  materialName: createTextSchema('A name', MAX_LENGTH.materialName, 'Name the material.'),
  unit: createTextSchema('A unit', MAX_LENGTH.unit),
  issue: createTextSchema('An issue', MAX_LENGTH.issue, 'Describe the issue.'),
};

export type TextFieldName = keyof typeof FIELD_SCHEMAS;

/** Returns the user-facing message for invalid `text`, or `null` if it is valid. */
export function getFieldError(fieldName: TextFieldName, text: string): string | null {
  return FIELD_SCHEMAS[fieldName].safeParse(text).error?.issues[0]?.message ?? null;
}
