import { getFieldError } from './fieldSchemas';
import type { MaterialFields } from './materials';
import { formatQuantity, getQuantityError, parseQuantity } from './quantity';
import { collapseWhitespace } from './text';

/** The text of the material form's fields. */
export interface MaterialInput {
  name: string;
  quantity: string;
  unit: string;
}

export const EMPTY_MATERIAL_INPUT: MaterialInput = { name: '', quantity: '', unit: '' };

export function getMaterialInput({ materialName, quantity, unit }: MaterialFields): MaterialInput {
  return { name: materialName, quantity: quantity === null ? '' : formatQuantity(quantity), unit: unit ?? '' };
}

export function getMaterialInputErrors(input: MaterialInput): Record<keyof MaterialInput, string | null> {
  return {
    name: getFieldError('materialName', collapseWhitespace(input.name)),
    quantity: getQuantityError(input.quantity),
    unit: getFieldError('unit', collapseWhitespace(input.unit)),
  };
}

/** Returns `null` if any field of `input` is invalid. */
export function parseMaterialInput(input: MaterialInput): MaterialFields | null {
  if (Object.values(getMaterialInputErrors(input)).some((error) => error !== null)) return null;
  return {
    materialName: collapseWhitespace(input.name),
    quantity: parseQuantity(input.quantity),
    unit: collapseWhitespace(input.unit) || null,
  };
}
