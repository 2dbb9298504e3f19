import { getFieldError } from './fieldSchemas';
import { MAX_LENGTH } from './limits';
import { getMaterialInput, getMaterialInputErrors } from './materialInput';
import { formatMaterial, type MaterialFields } from './materials';
import { joinNotes } from './notes';
import { countCharacters, formatInteger } from './text';

export const VOICE_LIST_NAMES = ['work', 'materials', 'issues', 'nextSteps'] as const;
export type VoiceListName = (typeof VOICE_LIST_NAMES)[number];

/** One row of the voice review. A material keeps `quantity` and `unit` in any list, so moving it back restores them. */
export interface VoiceItem {
  id: string;
  listName: VoiceListName;
  text: string;
  quantity: number | null;
  unit: string | null;
}

export type VoiceItemFields = Omit<VoiceItem, 'id'>;

export function createTextItem(listName: VoiceListName, text: string): VoiceItemFields {
  return { listName, text, quantity: null, unit: null };
}

export function createMaterialItem({ materialName, quantity, unit }: MaterialFields): VoiceItemFields {
  return { listName: 'materials', text: materialName, quantity, unit };
}

export function getItemMaterial({ text, quantity, unit }: VoiceItem): MaterialFields {
  return { materialName: text, quantity, unit };
}

/** Returns the item's text, followed by its amount if it has one. */
export function formatItem(item: VoiceItem): string {
  return formatMaterial(getItemMaterial(item));
}

export function getListItems(items: readonly VoiceItem[], listName: VoiceListName): VoiceItem[] {
  return items.filter((item) => item.listName === listName);
}

/** Returns the session's `notes`: one line for each work item. */
export function getWorkNotes(items: readonly VoiceItem[]): string {
  return joinNotes(getListItems(items, 'work').map(formatItem));
}

/** Returns the user-facing message if the work items together exceed the limit of `notes`, or `null`. */
export function getWorkError(items: readonly VoiceItem[]): string | null {
  const excessLength = countCharacters(getWorkNotes(items)) - MAX_LENGTH.notes;
  if (excessLength <= 0) return null;
  return `Work done can be up to ${formatInteger(MAX_LENGTH.notes)} characters. Shorten it by ${formatInteger(excessLength)}.`;
}

/** Returns the user-facing message if `item` exceeds a limit of its list, or `null`. Work has `getWorkError`. */
export function getItemError(item: VoiceItem): string | null {
  if (item.listName === 'work') return null;
  if (item.listName === 'issues') return getFieldError('issue', formatItem(item));
  if (item.listName === 'nextSteps') return getFieldError('nextStep', formatItem(item));

  const { name, quantity, unit } = getMaterialInputErrors(getMaterialInput(getItemMaterial(item)));
  return name ?? quantity ?? unit;
}

export function findItemsError(items: readonly VoiceItem[]): string | null {
  return getWorkError(items) ?? items.map(getItemError).find((error) => error !== null) ?? null;
}
