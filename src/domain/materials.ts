import type { Journal } from './journal';
import { getProjectsByRecentUse, getSavedSessions } from './projects';
import { formatQuantity } from './quantity';
import type { MaterialUse, Session } from './records';

export type MaterialFields = Pick<MaterialUse, 'materialName' | 'quantity' | 'unit'>;

const RECENT_MATERIAL_COUNT = 5;

/** Two names denote the same material if their keys are equal. */
export function getMaterialKey(materialName: string): string {
  return materialName.trim().toLowerCase().normalize('NFC');
}

/** Returns the first use of each distinct material, reading `sessions` in order and each session's uses newest first. */
function getDistinctMaterials(journal: Journal, sessions: Iterable<Session>, maxCount: number): MaterialUse[] {
  const usesByKey = new Map<string, MaterialUse>();
  const visitedNames = new Set<string>();
  for (const session of sessions) {
    for (const materialUse of [...journal.getMaterialUses(session.id)].reverse()) {
      if (visitedNames.has(materialUse.materialName)) continue;
      visitedNames.add(materialUse.materialName);
      const key = getMaterialKey(materialUse.materialName);
      if (!usesByKey.has(key)) usesByKey.set(key, materialUse);
    }
    if (usesByKey.size >= maxCount) break;
  }
  return [...usesByKey.values()].slice(0, maxCount);
}

export function getRecentMaterials(journal: Journal, projectId: string): MaterialUse[] {
  return getDistinctMaterials(journal, getSavedSessions(journal, projectId), RECENT_MATERIAL_COUNT);
}

function* iterateSessions(journal: Journal, firstProjectId: string | null): Iterable<Session> {
  if (firstProjectId !== null) yield* journal.getSessions(firstProjectId);
  for (const { id } of getProjectsByRecentUse(journal)) {
    if (id !== firstProjectId) yield* journal.getSessions(id);
  }
}

/** Returns the latest use of every material in the journal, those of `projectId` first. */
export function getKnownMaterials(journal: Journal, projectId: string | null, maxCount = Infinity): MaterialUse[] {
  return getDistinctMaterials(journal, iterateSessions(journal, projectId), maxCount);
}

/** Returns "4 ml", "58", or `null` if no quantity was recorded. */
export function formatMaterialAmount({ quantity, unit }: Pick<MaterialUse, 'quantity' | 'unit'>): string | null {
  if (quantity === null) return null;
  return unit === null ? formatQuantity(quantity) : `${formatQuantity(quantity)} ${unit}`;
}

/** Returns "Gloss varnish · 4 ml", or the name alone. */
export function formatMaterial(material: MaterialFields): string {
  const amount = formatMaterialAmount(material);
  return amount === null ? material.materialName : `${material.materialName} · ${amount}`;
}
